import { z } from 'zod';
import { siteSchema } from '../pricing/site';
import { chatTurnSchema, idSchema, proposalSchema } from '../records';
import { languageSchema, unitSystemSchema } from '../vocabulary';

export const chatRequestSchema = z.object({
  projectId: idSchema,
  messages: z
    .array(chatTurnSchema)
    .refine(
      turns => turns.some(({ role, text }) => role === 'user' && text.trim()),
      'There is no message to answer.',
    ),
  language: languageSchema.optional(),
  unitSystem: unitSystemSchema.optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const chatReplySchema = z.object({
  text: z.string(),
  proposedItems: z.array(proposalSchema),
  /** A question to show after the proposals. With no proposals, the question is in `text`. */
  followUp: z.string().optional(),
  quickReplies: z.array(z.string()),
  /** How many of the model's items were dropped as invalid. */
  unreadableCount: z.int(),
  /** What the last message said about the site, for the phone to keep on the project. */
  site: siteSchema.optional(),
});
export type ChatReply = z.infer<typeof chatReplySchema>;
