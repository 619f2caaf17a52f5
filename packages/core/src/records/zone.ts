import { z } from 'zod';
import { WORK_SCOPES } from '../pricing/templates/entries';
import { roomSchema } from '../vocabulary';
import { projectChildSchema } from './base';

export const workNoteSchema = z.string().trim().max(2_000);

export const zoneSchema = projectChildSchema.extend({
  type: z.literal('zone'),
  ...roomSchema.shape,
  order: z.int(),
  /** What the plans call it, which outlasts a renaming. */
  nameOnPlan: roomSchema.shape.name.optional(),
  workScope: z.enum(WORK_SCOPES).optional(),
  /** The user's words on the intended work, which guide the descriptions. */
  note: workNoteSchema.optional(),
});
export type Zone = z.infer<typeof zoneSchema>;
