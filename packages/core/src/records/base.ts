import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

/** Any ISO date and time, kept in one UTC spelling so that two stamps compare as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(text => new Date(text).toISOString());

export const fileKeySchema = z.string().min(1).max(200);

export const recordBaseSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.optional(),
});

export const projectChildSchema = recordBaseSchema.extend({
  projectId: idSchema,
});

export const fileStatusSchema = z.enum([
  'uploading',
  'analysing',
  'done',
  'failed',
]);
export type FileStatus = z.infer<typeof fileStatusSchema>;
