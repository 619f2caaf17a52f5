import { z } from 'zod';
import { LIMITS } from '../limits';
import { tradeSchema } from '../vocabulary';
import { fileKeySchema, projectChildSchema } from './base';

export const offerAmountSchema = z.number().positive().max(LIMITS.budget);

/** A contractor's quote. Its amounts exclude VAT, however they were typed. */
export const offerSchema = projectChildSchema.extend({
  type: z.literal('offer'),
  contractor: z.string().trim().min(1).max(120),
  date: z.iso.date(),
  /** The trades that the contractor was asked for. */
  trades: z.array(tradeSchema).min(1),
  /** A trade that was asked for and has no amount was left out. */
  amounts: z.partialRecord(tradeSchema, offerAmountSchema).default({}),
  /** One amount for all of `trades`, in place of `amounts`. */
  lumpSum: offerAmountSchema.optional(),
  /** The rate that was taken off the typed amounts. */
  removedVatPercent: z.number().positive().max(100).optional(),
  note: z.string().max(4_000).optional(),
  fileKey: fileKeySchema.optional(),
  fileName: z.string().max(255).optional(),
  mimeType: z.string().max(100).optional(),
});
export type Offer = z.infer<typeof offerSchema>;
