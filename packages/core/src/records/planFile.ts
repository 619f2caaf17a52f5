import { z } from 'zod';
import { fileKeySchema, fileStatusSchema, projectChildSchema } from './base';

/** What came of reading one file. */
export const planReadingSchema = z.object({
  pages: z.int().positive().optional(),
  roomCount: z.int().min(0).optional(),
  /** Scanned pages that there was no time left for. */
  unreadPages: z.int().min(0).optional(),
  /** The code of the refusal, if the file could not be opened. */
  failure: z.string().max(100).optional(),
});
export type PlanReading = z.infer<typeof planReadingSchema>;

export const planFileSchema = projectChildSchema.extend({
  type: z.literal('planFile'),
  fileKey: fileKeySchema,
  fileName: z.string().max(255).optional(),
  mimeType: z.string().max(100),
  order: z.int().optional(),
  ...planReadingSchema.shape,
  status: fileStatusSchema,
});
export type PlanFile = z.infer<typeof planFileSchema>;
