import type { Findings } from '../Findings';
import { isCloseTo, perSquareMetre } from '../rules/checks';
import {
  classesByRule,
  isEnergyInClass,
  possibleThresholds,
  type Classes,
} from '../rules/classes';
import { applicableThresholds } from './applicableThresholds';
import { chooseFigures, type ChosenFigures } from './chooseFigures';
import type { Dpe } from './findDpe';
import { findLabelBox, NOTHING_SEEN, recogniseLabelBox } from './labelBox';
import { readScales } from './scales';
import { readTotals, type Totals } from './totals';

type Rating = Classes & ChosenFigures;

/** Nothing needs drawing when the text's figures stand on the very row of the scale that the rule gives them. */
function rateFromText({ cover }: Dpe, totals: Totals): Rating | undefined {
  const box = findLabelBox(cover.page.layer);
  const figures = chooseFigures(box, NOTHING_SEEN, totals);
  const tables = possibleThresholds(figures.surfaceM2).filter(
    table => classesByRule(figures, [table]).label === box.row,
  );
  const classes = classesByRule(figures, tables);
  return classes.label && classes.ghgClass
    ? { ...figures, ...classes }
    : undefined;
}

/** A class that the page shows wins over the rule's. */
async function rateFromPicture(dpe: Dpe, totals: Totals): Promise<Rating> {
  const { page, lines } = dpe.cover;
  const shown = await readScales(page.sheet);
  const box = findLabelBox(lines);
  const inText = chooseFigures(box, NOTHING_SEEN, totals);
  const isTextEnough = box.kwh !== undefined && inText.kwh === box.kwh;
  const seen = isTextEnough
    ? NOTHING_SEEN
    : await recogniseLabelBox(page, shown.figureStrip);
  const figures = chooseFigures(box, seen, totals);
  const byRule = shown.ghgClass
    ? {}
    : classesByRule(
        figures,
        await applicableThresholds(dpe, figures.surfaceM2),
      );
  return {
    ...figures,
    label: shown.label ?? byRule.label,
    ghgClass: shown.ghgClass ?? byRule.ghgClass,
  };
}

function checkedEnergy(
  rating: Rating,
  { kwhPerYear }: Totals,
): number | undefined {
  const { kwh, surfaceM2 } = rating;
  if (kwh === undefined) {
    return undefined;
  }
  const fromTotal = perSquareMetre(kwhPerYear, surfaceM2);
  const isSound =
    (fromTotal !== undefined && isCloseTo(kwh, fromTotal)) ||
    isEnergyInClass(kwh, rating, possibleThresholds(surfaceM2));
  return isSound ? kwh : undefined;
}

/** The cover's classes and figures, checked against each other and against the yearly totals. */
export async function readRating(
  dpe: Dpe,
): Promise<Omit<Findings, 'heatLoss' | 'packs'>> {
  const totals = await readTotals(dpe);
  const rating =
    rateFromText(dpe, totals) ?? (await rateFromPicture(dpe, totals));
  return {
    label: rating.label,
    ghgClass: rating.ghgClass,
    kwhPerM2Year: checkedEnergy(rating, totals),
    surfaceM2: rating.surfaceM2,
    kwhPerYear: totals.kwhPerYear,
  };
}
