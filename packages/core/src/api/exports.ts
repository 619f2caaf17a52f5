import { z } from 'zod';
import { idSchema } from '../records';

export const exportRequestSchema = z.object({
  projectId: idSchema,
  format: z.enum(['pdf', 'xlsx']),
  document: z.enum(['estimate', 'bid']).default('estimate'),
});
