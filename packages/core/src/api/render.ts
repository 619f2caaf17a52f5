import { z } from 'zod';
import { fileKeySchema, idSchema, lookChangeSchema } from '../records';
import { languageSchema } from '../vocabulary';

export const renderRequestSchema = z.object({
  /** The rendering's id. Sending it again retries one that failed, and otherwise changes nothing. */
  id: idSchema.optional(),
  photoKey: fileKeySchema,
  prompt: lookChangeSchema.shape.prompt.default(''),
  parentId: idSchema.optional(),
  language: languageSchema.default('en'),
});
export type RenderRequest = z.infer<typeof renderRequestSchema>;
