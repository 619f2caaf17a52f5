import { z } from 'zod';
import { LIMITS } from '../limits';
import { fileKeySchema, idSchema } from '../records';

export const plansRequestSchema = z.object({
  projectId: idSchema,
  fileKeys: z.array(fileKeySchema).min(1).max(LIMITS.planFiles),
});
