import { z } from 'zod';
import { fileKeySchema, idSchema } from '../records';

export const renderRequestSchema = z.object({
  photoKey: fileKeySchema,
  prompt: z.string(),
  parentId: idSchema.optional(),
});
