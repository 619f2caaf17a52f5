import { z } from 'zod';
import { fileKeySchema, fileStatusSchema, projectChildSchema } from './base';

export const planFileSchema = projectChildSchema.extend({
  type: z.literal('planFile'),
  fileKey: fileKeySchema,
  mimeType: z.string().max(100),
  pages: z.int().positive().optional(),
  status: fileStatusSchema,
});
export type PlanFile = z.infer<typeof planFileSchema>;
