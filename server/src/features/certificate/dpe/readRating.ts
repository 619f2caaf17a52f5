import { findLine, rowFrom } from '../document/lines';
import type { Findings } from '../Findings';
import { isCloseTo, perSquareMetre } from '../rules/checks';
import {
  atAnyAltitude,
  classesByRule,
  isEnergyInClass,
  possibleThresholds,
  thresholdsForSurface,
  type Classes,
  type Figures,
} from '../rules/classes';
import { STANDARD, type Thresholds } from '../rules/thresholds';
import { chooseFigure } from './chooseFigure';
import type { Dpe } from './findDpe';
import { FRENCH_NUMBER, numberIn } from './frenchNumber';
import { findLabelBox, recogniseLabelBox } from './labelBox';
import { readScales } from './scales';
import { readTotals, type Totals } from './totals';

type Rating = Classes & Pick<Figures, 'kwh'>;

const MOUNTAIN_METRES = 800;
const METRES = new RegExp(`${FRENCH_NUMBER} ?m\\b`);
const PAGES_TO_THE_ANNEX = 12;

async function isInMountains({ rest }: Dpe): Promise<boolean> {
  for await (const [, { layer }] of rest.pages(PAGES_TO_THE_ANNEX)) {
    const caption = findLine(layer, /^altitude/);
    if (caption) {
      return (
        (numberIn(rowFrom(caption, layer), METRES) ?? 0) >= MOUNTAIN_METRES
      );
    }
  }
  return false;
}

async function applicableThresholds(
  dpe: Dpe,
  { surfaceM2 }: Totals,
): Promise<Thresholds[]> {
  if (!surfaceM2) {
    return [];
  }
  // The order that eased the bounds for small homes also gave the surface this name.
  const table = findLine(dpe.cover.lines, /surface de reference/)
    ? thresholdsForSurface(surfaceM2)
    : STANDARD;
  return (await isInMountains(dpe)) ? atAnyAltitude(table) : [table];
}

function chooseFigures(
  { cover, body }: Dpe,
  { surfaceM2, kwhPerYear, co2PerYear }: Totals,
  seen: Record<keyof Figures, number[]>,
): Figures {
  const box = findLabelBox(cover.lines);
  const isScanned = [cover, ...body].some(page => page.isScanned);
  const choose = (measure: keyof Figures, total?: number): number | undefined =>
    chooseFigure({
      printed: box[measure],
      seen: seen[measure],
      fromTotal: perSquareMetre(total, surfaceM2),
      isScanned,
    });
  return { kwh: choose('kwh', kwhPerYear), co2: choose('co2', co2PerYear) };
}

/** Nothing needs drawing when the text's figures stand on the very row of the scale that the rule gives them. */
function rateFromText(dpe: Dpe, totals: Totals): Rating | undefined {
  const { row } = findLabelBox(dpe.cover.page.layer);
  const figures = chooseFigures(dpe, totals, { kwh: [], co2: [] });
  const classes = classesByRule(figures, possibleThresholds(totals.surfaceM2));
  return row && classes.ghgClass && classes.label === row
    ? { ...classes, kwh: figures.kwh }
    : undefined;
}

async function rateFromPicture(dpe: Dpe, totals: Totals): Promise<Rating> {
  const { page } = dpe.cover;
  const shown = await readScales(page.sheet);
  const inText = chooseFigures(dpe, totals, { kwh: [], co2: [] });
  const isTextEnough =
    inText.kwh !== undefined && inText.kwh === findLabelBox(page.layer).kwh;
  const figures = isTextEnough
    ? inText
    : chooseFigures(
        dpe,
        totals,
        await recogniseLabelBox(page, shown.figureStrip),
      );
  const byRule = shown.ghgClass
    ? {}
    : classesByRule(figures, await applicableThresholds(dpe, totals));
  return {
    label: shown.label ?? byRule.label,
    ghgClass: shown.ghgClass ?? byRule.ghgClass,
    kwh: figures.kwh,
  };
}

/** The cover's classes and figures, checked against each other and against the yearly totals. */
export async function readRating(
  dpe: Dpe,
): Promise<Omit<Findings, 'heatLoss' | 'packs'>> {
  const totals = await readTotals(dpe);
  const { surfaceM2, kwhPerYear } = totals;
  const { kwh, ...classes } =
    rateFromText(dpe, totals) ?? (await rateFromPicture(dpe, totals));
  const fromTotal = perSquareMetre(kwhPerYear, surfaceM2);
  if (
    kwh === undefined ||
    (fromTotal !== undefined && isCloseTo(kwh, fromTotal))
  ) {
    return { ...classes, kwhPerM2Year: kwh, surfaceM2, kwhPerYear };
  }
  const isInClass = isEnergyInClass(
    kwh,
    classes,
    possibleThresholds(surfaceM2),
  );
  // When a scan's figures disagree, its small print is the likelier to be misread.
  const isSurfaceInDoubt = dpe.cover.isScanned && fromTotal !== undefined;
  return {
    ...classes,
    kwhPerM2Year: isInClass ? kwh : undefined,
    surfaceM2: isSurfaceInDoubt ? undefined : surfaceM2,
    kwhPerYear,
  };
}
