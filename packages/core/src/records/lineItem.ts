import { z } from 'zod';
import { LIMITS } from '../limits';
import { priceOriginSchema } from '../pricing/priceOrigin';
import { workingSchema } from '../pricing/working';
import {
  qualitySchema,
  roomSchema,
  tradeSchema,
  unitSchema,
} from '../vocabulary';
import { idSchema, projectChildSchema } from './base';

export const unitPriceSchema = z.number().min(0).max(LIMITS.unitPrice);
const brandSchema = z.string().trim().max(120);
export const brandsSchema = z.partialRecord(qualitySchema, brandSchema);

export const lineSourceSchema = z.enum([
  'assistant',
  'certificate',
  'plans',
  'manual',
]);
export type LineSource = z.infer<typeof lineSourceSchema>;

/** What a line says, apart from where it is stored. */
export const lineDraftSchema = z.object({
  label: z.string().trim().min(1).max(300),
  description: z.string().max(50_000).default(''),
  quantity: z.number().positive().max(LIMITS.quantity),
  unit: unitSchema,
  quality: qualitySchema,
  /** The three prices are absent on a package item that is still to be priced. */
  unitPriceLow: unitPriceSchema.optional(),
  unitPriceMid: unitPriceSchema.optional(),
  unitPriceHigh: unitPriceSchema.optional(),
  /** The brand at the chosen quality. */
  brand: brandSchema.optional(),
  brands: brandsSchema.optional(),
  source: lineSourceSchema,
  serviceCode: z.string().max(80).optional(),
  trade: tradeSchema.optional(),
  priceOrigin: priceOriginSchema.optional(),
  working: workingSchema.optional(),
});
export type LineDraft = z.infer<typeof lineDraftSchema>;

/** A line on offer. Accepting it makes the line with this id, so accepting twice makes one. */
export const proposalSchema = lineDraftSchema.extend({
  id: idSchema,
  room: roomSchema.optional(),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const lineItemSchema = projectChildSchema.extend({
  type: z.literal('lineItem'),
  packageId: idSchema.optional(),
  order: z.int().optional(),
  ...lineDraftSchema.shape,
});
export type LineItem = z.infer<typeof lineItemSchema>;
