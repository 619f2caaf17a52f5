import { z } from 'zod';
import { fileKeySchema, idSchema } from '../records';

export const fileParamsSchema = z.object({ key: fileKeySchema });

export const uploadQuerySchema = z.object({
  projectId: idSchema,
  /** The phone names the file, so that a record can refer to it before it is sent and a Retry makes no second one. */
  key: idSchema.optional(),
});
