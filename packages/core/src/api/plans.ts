import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  fileKeySchema,
  idSchema,
  lineDraftSchema,
  planReadingSchema,
  workNoteSchema,
  workPackageSchema,
  zoneSchema,
} from '../records';
import { languageSchema, tradeSchema } from '../vocabulary';

/** Their usual items still fit in a project's lines. */
export const MOST_PLAN_ROOMS = 200;

export const plansRequestSchema = z.object({
  projectId: idSchema,
  fileKeys: z
    .array(fileKeySchema)
    .min(1)
    .max(LIMITS.planFiles, `may name at most ${LIMITS.planFiles} files`),
  note: workNoteSchema.default(''),
  language: languageSchema.default('en'),
});
export type PlansRequest = z.infer<typeof plansRequestSchema>;

const proposedZoneSchema = zoneSchema
  .pick({ name: true, roomType: true, areaM2: true, workScope: true })
  .extend({
    packages: z.array(workPackageSchema.pick({ name: true, trade: true })),
  });
export type ProposedZone = z.infer<typeof proposedZoneSchema>;

export const plansReplySchema = z.object({
  zones: z.array(proposedZoneSchema),
  files: z.array(planReadingSchema.extend({ fileKey: fileKeySchema })),
  /** Without a model's answer, each room has its usual packages, whatever the note says. */
  isFromModel: z.boolean(),
  /** How many of the model's zones were dropped as invalid. */
  unreadableCount: z.int(),
});
export type PlansReply = z.infer<typeof plansReplySchema>;

export const describeRequestSchema = z.object({
  packageId: idSchema,
  language: languageSchema.default('en'),
});
export type DescribeRequest = z.infer<typeof describeRequestSchema>;

export const describeReplySchema = z.object({
  description: z.string(),
  /** Unpriced. The lines that the user added, edited or deleted are not proposed again. */
  items: z.array(lineDraftSchema),
  /** The trade that the package's name stands for. */
  trade: tradeSchema,
  /** How many of the model's items were dropped as invalid. */
  unreadableCount: z.int(),
});
export type DescribeReply = z.infer<typeof describeReplySchema>;
