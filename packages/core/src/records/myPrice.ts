import { z } from 'zod';
import { recordBaseSchema } from './base';
import { unitPriceSchema } from './lineItem';

/** The user's own prices for a service. They outrank the price book. */
export const myPriceSchema = recordBaseSchema.extend({
  type: z.literal('myPrice'),
  serviceCode: z.string().min(1).max(80),
  unitPriceLow: unitPriceSchema,
  unitPriceMid: unitPriceSchema,
  unitPriceHigh: unitPriceSchema,
});
export type MyPrice = z.infer<typeof myPriceSchema>;
