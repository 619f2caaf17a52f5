import {
  energyClassSchema,
  foldText,
  LIMITS,
  type HeatLoss,
} from '@aplomb/core';
import { FOREIGN_NAME, FRENCH_NAME } from '../document/names';
import type { Findings, PrintedPack } from '../Findings';
import {
  isCloseTo,
  isCostRange,
  isWholeHeatLoss,
  perSquareMetre,
} from '../rules/checks';
import {
  classOf,
  classesByRule,
  isEnergyInClass,
  possibleThresholds,
  type Classes,
  type Figures,
} from '../rules/classes';
import { BEFORE_2021 } from '../rules/thresholds';
import type { ModelReading } from './askForReading';
import { Printed } from './Printed';

/** A model mistakes the country, which decides how its label is checked. The document's own name settles it. */
function checkedKind(
  { kind }: ModelReading,
  documentText: string,
): ModelReading['kind'] {
  const text = foldText(documentText);
  if (FRENCH_NAME.test(text)) {
    return kind === 'foreign' ? 'french' : kind;
  }
  return FOREIGN_NAME.test(text) ? 'foreign' : kind;
}

/** The classes that French rules allow for these figures, one set for each table that may apply. */
function allowedClasses(
  { kind }: ModelReading,
  figures: Figures,
  surfaceM2?: number,
): Classes[] {
  if (kind === 'french') {
    return possibleThresholds(surfaceM2).map(table =>
      classesByRule(figures, [table]),
    );
  }
  const { ghgClass } = classesByRule(figures, [BEFORE_2021]);
  return figures.kwh === undefined
    ? [{ ghgClass }]
    : [{ ghgClass, label: classOf(figures.kwh, BEFORE_2021.kwh) }];
}

function checkedClasses(
  answer: ModelReading,
  figures: Figures,
  surfaceM2?: number,
): Classes {
  const label = energyClassSchema.safeParse(answer.label).data;
  if (answer.kind === 'foreign') {
    // No rule of ours can check it, so the model must at least have read one figure right.
    return (figures.kwh ?? surfaceM2) === undefined ? {} : { label };
  }
  const allowed = allowedClasses(answer, figures, surfaceM2);
  return {
    label: allowed.find(classes => classes.label === label)?.label,
    ghgClass: allowed.find(classes => classes.ghgClass === answer.ghgClass)
      ?.ghgClass,
  };
}

/** A figure that is only in a picture counts if the yearly total confirms it. */
function checkedEnergy(
  claimed: number | null,
  own: Findings,
  printed: Printed,
): number | undefined {
  const fromTotal = perSquareMetre(own.kwhPerYear, own.surfaceM2);
  if (claimed === null) {
    return undefined;
  }
  if (fromTotal !== undefined) {
    return isCloseTo(claimed, fromTotal) ? claimed : undefined;
  }
  return isEnergyInClass(claimed, own, possibleThresholds(own.surfaceM2))
    ? printed.figure(claimed)
    : undefined;
}

function checkedPacks(
  { packs }: ModelReading,
  printed: Printed,
): PrintedPack[] {
  return packs
    .map(({ works, costMin, costMax, currency }) => {
      const min = printed.figure(costMin) ?? 0;
      const max = printed.figure(costMax ?? costMin) ?? 0;
      const hasCost =
        currency !== null &&
        /^[A-Z]{3}$/.test(currency) &&
        isCostRange(min, max);
      return {
        cost: hasCost ? { min, max, currency } : undefined,
        works: works
          .filter(work => printed.hasMostWords(work))
          .map(work => ({ printed: work, isForCoOwnership: false })),
      };
    })
    .filter(pack => pack.works.length > 0);
}

function checkedSurface(
  surface: number | undefined,
  kwh: number | undefined,
  { kwhPerYear }: Findings,
): number | undefined {
  const fromTotal = perSquareMetre(kwhPerYear, surface);
  const isDisputed =
    kwh !== undefined && fromTotal !== undefined && !isCloseTo(kwh, fromTotal);
  return surface && surface <= LIMITS.surfaceM2 && !isDisputed
    ? surface
    : undefined;
}

/** Invented shares would add up too, so most must be in the document. */
function checkedHeatLoss(
  { heatLoss }: ModelReading,
  printed: Printed,
): HeatLoss[] {
  const shares = heatLoss.map(({ percent }) => percent);
  return isWholeHeatLoss(heatLoss) && printed.hasMostShares(shares)
    ? heatLoss
    : [];
}

/** Adds what a model read to what our code did. It changes nothing that we read, and passes the same checks. */
export function fillGaps(
  own: Findings,
  answer: ModelReading,
  documentText: string,
): Findings {
  if (answer.kind === 'notACertificate') {
    return own;
  }
  const printed = new Printed(documentText);
  const kwh =
    own.kwhPerM2Year ?? checkedEnergy(answer.kwhPerM2Year, own, printed);
  const surfaceM2 =
    own.surfaceM2 ?? checkedSurface(printed.figure(answer.surfaceM2), kwh, own);
  const figures = { kwh, co2: answer.co2PerM2Year ?? undefined };
  const kind = checkedKind(answer, documentText);
  const classes = checkedClasses({ ...answer, kind }, figures, surfaceM2);
  return {
    label: own.label ?? classes.label,
    ghgClass: own.ghgClass ?? classes.ghgClass,
    kwhPerM2Year: kwh,
    surfaceM2,
    heatLoss:
      own.heatLoss.length > 0 ? own.heatLoss : checkedHeatLoss(answer, printed),
    packs: own.packs.length > 0 ? own.packs : checkedPacks(answer, printed),
  };
}
