import {
  QUALITIES,
  serviceSchema,
  unitOfMeasure,
  type Service,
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

function hasRisingPrices(service: Service): boolean {
  return (
    service.unitPriceLow > 0 &&
    service.unitPriceLow <= service.unitPriceMid &&
    service.unitPriceMid <= service.unitPriceHigh
  );
}

/** A factor may change the unit, as a depth turns a floor area into a volume. */
function hasUnitOfItsRule({ unit, quantityRule }: Service): boolean {
  const { measure, factor } = quantityRule;
  return (
    measure === 'one' || factor !== undefined || unit === unitOfMeasure(measure)
  );
}

function hasAllBrandsOrNone({ brands }: Service): boolean {
  return !brands || QUALITIES.every(quality => brands[quality]);
}

export const bookServiceSchema = z
  .strictObject(serviceSchema.shape)
  .refine(hasRisingPrices, 'prices must satisfy 0 < low ≤ mid ≤ high')
  .refine(hasUnitOfItsRule, 'the unit does not fit the quantity rule')
  .refine(hasAllBrandsOrNone, 'name a brand for all three levels, or none');

/** Only the codes are read at first, so that a fault can name its service. */
export const serviceListSchema = z.array(z.looseObject({ code: z.string() }));
