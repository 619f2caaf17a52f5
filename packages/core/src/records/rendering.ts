import { z } from 'zod';
import {
  fileKeySchema,
  idSchema,
  projectChildSchema,
  timestampSchema,
} from './base';

export const renderingSchema = projectChildSchema.extend({
  type: z.literal('rendering'),
  sourcePhotoKey: fileKeySchema,
  imageKey: fileKeySchema.optional(),
  prompt: z.string(),
  parentId: idSchema.optional(),
  version: z.int().positive(),
  /** Saved to the project: shown on its screen and in its PDF. */
  isSaved: z.boolean().optional(),
  createdAt: timestampSchema,
});
export type Rendering = z.infer<typeof renderingSchema>;
