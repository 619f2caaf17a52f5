import { z } from 'zod';
import { tradeSchema } from '../vocabulary';
import { idSchema, projectChildSchema } from './base';

export const workPackageSchema = projectChildSchema.extend({
  type: z.literal('workPackage'),
  zoneId: idSchema,
  name: z.string().trim().min(1).max(120),
  order: z.int(),
  description: z.string().max(50_000).default(''),
  state: z.enum(['proposed', 'approved', 'described']),
  trade: tradeSchema.optional(),
});
export type WorkPackage = z.infer<typeof workPackageSchema>;
