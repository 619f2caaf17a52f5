import { z } from 'zod';
import { fileKeySchema, projectChildSchema } from './base';

export const offerSchema = projectChildSchema.extend({
  type: z.literal('offer'),
  contractor: z.string().trim().min(1).max(120),
  fileKey: fileKeySchema.optional(),
});
export type Offer = z.infer<typeof offerSchema>;
