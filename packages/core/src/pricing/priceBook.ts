import { z } from 'zod';
import { brandsSchema, unitPriceSchema } from '../records/lineItem';
import { tradeSchema, translatedTextSchema, unitSchema } from '../vocabulary';

export const measureSchema = z.enum([
  'floor',
  'roomFloor',
  'bathroomFloor',
  'ceiling',
  'walls',
  'wallsAndCeiling',
  'tiledWalls',
  'wallsAboveTiles',
  'wetArea',
  'splashback',
  'footprint',
  'outerWalls',
  'facade',
  'roof',
  'skirting',
  'perimeter',
  'outerPerimeter',
  'kitchenRun',
  'gutters',
  'doors',
  'windows',
  'sockets',
  'lights',
  'radiators',
  'waterPoints',
  'bathrooms',
  'one',
]);
export type Measure = z.infer<typeof measureSchema>;

/** A service's quantity is a measure of the room, times a factor. */
const quantityRuleSchema = z.object({
  measure: measureSchema,
  factor: z.number().positive().optional(),
});
export type QuantityRule = z.infer<typeof quantityRuleSchema>;

const keywordsSchema = z.array(z.string().min(1)).min(1);

export const serviceSchema = z.object({
  code: z.string().regex(/^[a-z0-9-]+$/),
  trade: tradeSchema,
  label: translatedTextSchema,
  description: translatedTextSchema,
  /** The words that people use for it. */
  keywords: z.object({ en: keywordsSchema, fr: keywordsSchema }),
  unit: unitSchema,
  unitPriceLow: unitPriceSchema,
  unitPriceMid: unitPriceSchema,
  unitPriceHigh: unitPriceSchema,
  brands: brandsSchema.optional(),
  quantityRule: quantityRuleSchema,
});
export type Service = z.infer<typeof serviceSchema>;

/** National prices in euros, excluding VAT, as they stand on `date`. */
export const priceBookSchema = z.object({
  date: z.iso.date(),
  bt01: z.number().positive(),
  services: z.array(serviceSchema),
});
export type PriceBook = z.infer<typeof priceBookSchema>;

export function findService(
  book: PriceBook,
  code: string,
): Service | undefined {
  return book.services.find(service => service.code === code);
}
