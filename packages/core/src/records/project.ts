import { z } from 'zod';
import { LIMITS } from '../limits';
import { siteSchema } from '../pricing/site';
import {
  fileKeySchema,
  idSchema,
  recordBaseSchema,
  timestampSchema,
} from './base';

export const projectSchema = recordBaseSchema.extend({
  type: z.literal('project'),
  /** Set by the server, from the token. */
  ownerId: z.string().max(100).optional(),
  name: z.string().trim().min(1).max(80),
  city: z.string().trim().max(200).optional(),
  surfaceM2: z.number().min(0).max(LIMITS.surfaceM2).optional(),
  coverPhotoKey: fileKeySchema.optional(),
  status: z.enum(['draft', 'estimating', 'ready']).default('draft'),
  site: siteSchema.optional(),
  budget: z.number().positive().max(LIMITS.budget).optional(),
  createdAt: timestampSchema.optional(),
});
export type Project = z.infer<typeof projectSchema>;

/** All that is left of a purged project. Only the server writes one. */
export const tombstoneSchema = z.object({
  type: z.literal('project'),
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema,
  purgedAt: timestampSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** Derived, so that adding a line does not rewrite its project. */
export function currentStatus(
  project: Project,
  lineCount: number,
): Project['status'] {
  if (lineCount === 0) {
    return 'draft';
  }
  return project.status === 'ready' ? 'ready' : 'estimating';
}
