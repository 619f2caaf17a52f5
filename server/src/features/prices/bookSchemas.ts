import {
  QUALITIES,
  serviceSchema,
  type Measure,
  type Service,
  type Unit,
} from '@aplomb/core';
import { z } from 'zod';

/** No real move of the index comes near this, but a misplaced decimal point does. */
const LARGEST_INDEX_RATIO = 2;

export const editionSchema = z
  .strictObject({
    date: z.iso.date(),
    baseBt01: z.number().positive(),
    currentBt01: z.number().positive(),
  })
  .refine(
    ({ baseBt01, currentBt01 }) =>
      currentBt01 >= baseBt01 / LARGEST_INDEX_RATIO &&
      currentBt01 <= baseBt01 * LARGEST_INDEX_RATIO,
    {
      path: ['currentBt01'],
      error: 'must be between half and twice baseBt01',
    },
  );

const AREA_UNITS: Unit[] = ['m2'];
const LENGTH_UNITS: Unit[] = ['m'];
const COUNT_UNITS: Unit[] = ['unit'];

const UNITS_OF_MEASURE: Record<Exclude<Measure, 'one'>, Unit[]> = {
  // With a depth as the factor, a floor gives a volume and a kitchen run an area.
  floor: ['m2', 'm3'],
  kitchenRun: ['m', 'm2'],
  footprint: AREA_UNITS,
  ceiling: AREA_UNITS,
  walls: AREA_UNITS,
  wallsAndCeiling: AREA_UNITS,
  tiledWalls: AREA_UNITS,
  wallsAboveTiles: AREA_UNITS,
  wetArea: AREA_UNITS,
  splashback: AREA_UNITS,
  outerWalls: AREA_UNITS,
  roof: AREA_UNITS,
  skirting: LENGTH_UNITS,
  perimeter: LENGTH_UNITS,
  gutters: LENGTH_UNITS,
  doors: COUNT_UNITS,
  windows: COUNT_UNITS,
  sockets: COUNT_UNITS,
  lights: COUNT_UNITS,
  radiators: COUNT_UNITS,
  waterPoints: COUNT_UNITS,
};

function hasRisingPrices(service: Service): boolean {
  return (
    service.unitPriceLow > 0 &&
    service.unitPriceLow <= service.unitPriceMid &&
    service.unitPriceMid <= service.unitPriceHigh
  );
}

function hasUnitOfItsMeasure({ unit, quantityRule }: Service): boolean {
  const { measure } = quantityRule;
  return measure === 'one' || UNITS_OF_MEASURE[measure].includes(unit);
}

function hasAllBrandsOrNone({ brands }: Service): boolean {
  return !brands || QUALITIES.every(quality => brands[quality]);
}

export const bookServiceSchema = z
  .strictObject(serviceSchema.shape)
  .refine(hasRisingPrices, 'prices must satisfy 0 < low ≤ mid ≤ high')
  .refine(hasUnitOfItsMeasure, 'the unit does not fit the quantity rule')
  .refine(hasAllBrandsOrNone, 'name a brand for all three levels, or none');

/** Only the codes are read at first, so that a fault can name its service. */
export const serviceListSchema = z.array(z.looseObject({ code: z.string() }));
