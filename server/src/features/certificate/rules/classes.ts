import { ENERGY_CLASSES, type EnergyClass } from '@aplomb/core';
import {
  MOUNTAIN_ALLOWANCE,
  SMALL_HOMES,
  SMALLEST_SURFACE_M2,
  STANDARD,
  type Thresholds,
} from './thresholds';

/** Per m² a year. */
export type Figures = Partial<Record<keyof Thresholds, number>>;

export interface Classes {
  label?: EnergyClass;
  ghgClass?: EnergyClass;
}

function combine(
  first: Thresholds,
  second: Thresholds,
  merge: (first: number, second: number) => number,
): Thresholds {
  const merged = (measure: keyof Thresholds): number[] =>
    first[measure].map((bound, rank) =>
      merge(bound, second[measure][rank] ?? 0),
    );
  return { kwh: merged('kwh'), co2: merged('co2') };
}

/** The order interpolates between whole square metres. */
export function thresholdsForSurface(surfaceM2: number): Thresholds {
  const surface = Math.max(surfaceM2, SMALLEST_SURFACE_M2);
  return combine(
    SMALL_HOMES[Math.floor(surface)] ?? STANDARD,
    SMALL_HOMES[Math.ceil(surface)] ?? STANDARD,
    (below, above) => below + (above - below) * (surface % 1),
  );
}

export function atAnyAltitude(thresholds: Thresholds): Thresholds[] {
  return [
    thresholds,
    combine(thresholds, MOUNTAIN_ALLOWANCE, (bound, extra) => bound + extra),
  ];
}

/** Every table that may have classed a home of this surface since 2021. */
export function possibleThresholds(surfaceM2?: number): Thresholds[] {
  const bySurface = surfaceM2 ? [thresholdsForSurface(surfaceM2)] : [];
  return [STANDARD, ...bySurface].flatMap(atAnyAltitude);
}

export function classOf(figure: number, bounds: number[]): EnergyClass {
  const rank = bounds.findIndex(bound => Math.floor(figure) < bound);
  return ENERGY_CLASSES[rank] ?? 'G';
}

function worseOf(first: EnergyClass, second: EnergyClass): EnergyClass {
  return first > second ? first : second;
}

function undisputed(classes: EnergyClass[]): EnergyClass | undefined {
  return new Set(classes).size === 1 ? classes[0] : undefined;
}

/** The classes that the figures give, where all the tables agree. The label is the worse of the two measures. */
export function classesByRule(
  { kwh, co2 }: Figures,
  tables: Thresholds[],
): Classes {
  if (co2 === undefined) {
    return {};
  }
  const ghgClass = undisputed(tables.map(table => classOf(co2, table.co2)));
  if (kwh === undefined) {
    return { ghgClass };
  }
  const labels = tables.map(table =>
    worseOf(classOf(kwh, table.kwh), classOf(co2, table.co2)),
  );
  return { label: undisputed(labels), ghgClass };
}

/** Whether a home with these classes can use this much energy: only its emissions can make its label worse. */
export function isEnergyInClass(
  kwh: number,
  { label, ghgClass }: Classes,
  tables: Thresholds[],
): boolean {
  if (!label) {
    return true;
  }
  const isSetByEnergy = ghgClass !== undefined && ghgClass < label;
  return tables
    .map(table => classOf(kwh, table.kwh))
    .some(energy => (isSetByEnergy ? energy === label : energy <= label));
}
