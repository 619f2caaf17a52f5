import { z } from 'zod';
import { unitSchema } from '../vocabulary';

const termSchema = z.object({
  operator: z.enum(['times', 'plus', 'minus']).optional(),
  value: z.number(),
  unit: unitSchema.optional(),
  isAssumed: z.boolean().optional(),
});

/** How a quantity was reached, kept as figures so that it can be shown in any language and units. */
export const workingSchema = z.object({
  basis: z.enum(['read', 'calculated', 'assumed']),
  terms: z.array(termSchema).max(12),
});
export type Working = z.infer<typeof workingSchema>;
