import { energyClassSchema, LIMITS } from '@aplomb/core';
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

const LONGEST_TITLE = 120;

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
    return { label };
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
          .filter(work => printed.hasWording(work.printed))
          .map(work => ({
            printed: work.printed,
            title: work.title.trim().slice(0, LONGEST_TITLE) || undefined,
            isForCoOwnership: false,
          })),
      };
    })
    .filter(pack => pack.works.length > 0);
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
  const surface = own.surfaceM2 ?? printed.figure(answer.surfaceM2);
  const kwh =
    own.kwhPerM2Year ?? checkedEnergy(answer.kwhPerM2Year, own, printed);
  const fromTotal = perSquareMetre(own.kwhPerYear, surface);
  const isDisputed =
    kwh !== undefined && fromTotal !== undefined && !isCloseTo(kwh, fromTotal);
  const isSurfaceSound =
    !!surface && surface <= LIMITS.surfaceM2 && !isDisputed;
  const surfaceM2 = isSurfaceSound ? surface : own.surfaceM2;
  const figures = { kwh, co2: answer.co2PerM2Year ?? undefined };
  const classes = checkedClasses(answer, figures, surfaceM2);
  const hasHeatLoss =
    answer.kind === 'french' && isWholeHeatLoss(answer.heatLoss);
  return {
    label: own.label ?? classes.label,
    ghgClass: own.ghgClass ?? classes.ghgClass,
    kwhPerM2Year: kwh,
    surfaceM2,
    heatLoss:
      own.heatLoss.length === 0 && hasHeatLoss ? answer.heatLoss : own.heatLoss,
    packs: own.packs.length > 0 ? own.packs : checkedPacks(answer, printed),
  };
}
