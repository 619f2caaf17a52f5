import { z } from 'zod';
import { roomTypeSchema } from '../vocabulary';
import {
  fileKeySchema,
  idSchema,
  projectChildSchema,
  timestampSchema,
} from './base';

/** Older changes stay in the picture, which each version is drawn from. They only leave the prompt. */
const REMEMBERED_CHANGES = 12;

export const LOOK_ASPECTS = ['colour', 'flooring', 'furniture'] as const;
export type LookAspect = (typeof LOOK_ASPECTS)[number];

export const lookChangeSchema = z.object({
  prompt: z.string().trim().max(1_000),
  /** Absent for free text. */
  aspect: z.enum(LOOK_ASPECTS).optional(),
});
export type LookChange = z.infer<typeof lookChangeSchema>;

export const renderingSchema = projectChildSchema.extend({
  type: z.literal('rendering'),
  /** The original photo. The renderings that share one are the versions of one room. */
  sourcePhotoKey: fileKeySchema,
  roomType: roomTypeSchema.optional(),
  imageKey: fileKeySchema.optional(),
  /** Width over height. */
  aspectRatio: z.number().positive().optional(),
  ...lookChangeSchema.shape,
  /** What its ancestors asked for, kept here so that they can be deleted. */
  earlierChanges: z.array(lookChangeSchema).max(REMEMBERED_CHANGES).optional(),
  parentId: idSchema.optional(),
  version: z.int().positive(),
  /** `unsent` until the server has taken the request. */
  status: z
    .enum(['unsent', 'queued', 'rendering', 'done', 'failed'])
    .default('done'),
  /** The error's code, while the status is `failed`. */
  failure: z.string().max(100).optional(),
  /** Saved to the project: shown on its screen and in its PDF. */
  isSaved: z.boolean().optional(),
  createdAt: timestampSchema,
});
export type Rendering = z.infer<typeof renderingSchema>;

export function isBeingRendered({ status }: Rendering): boolean {
  return status === 'queued' || status === 'rendering';
}

/** All that sets a version apart from the photo, oldest first. A new floor replaces the last one chosen. */
export function changesOf({
  earlierChanges = [],
  prompt,
  aspect,
}: Rendering): LookChange[] {
  const standing = earlierChanges.filter(
    change => !aspect || change.aspect !== aspect,
  );
  return [...standing, { prompt, aspect }]
    .filter(change => change.prompt !== '')
    .slice(-REMEMBERED_CHANGES);
}

/** Where a new version stands among the project's renderings. */
export function lineageAmong(
  renderings: Rendering[],
  sourcePhotoKey: string,
  parentId?: string,
): Pick<
  Rendering,
  'sourcePhotoKey' | 'parentId' | 'earlierChanges' | 'version'
> {
  const versions = renderings.filter(
    rendering => rendering.sourcePhotoKey === sourcePhotoKey,
  );
  const parent = versions.find(({ id }) => id === parentId);
  return {
    sourcePhotoKey,
    parentId: parent?.id,
    earlierChanges: parent && changesOf(parent),
    version: versions.reduce(
      (next, { version }) => Math.max(next, version + 1),
      1,
    ),
  };
}
