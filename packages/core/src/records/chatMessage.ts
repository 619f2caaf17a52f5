import { z } from 'zod';
import { LIMITS } from '../limits';
import { projectChildSchema, timestampSchema } from './base';
import { lineSourceSchema, proposalSchema } from './lineItem';

export const chatTurnSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: z
    .string()
    .max(
      LIMITS.chatMessageCharacters,
      `may have at most ${LIMITS.chatMessageCharacters} characters`,
    ),
  /** Set when another mode wrote the message for the user. The lines that it leads to carry it. */
  source: lineSourceSchema.optional(),
});
export type ChatTurn = z.infer<typeof chatTurnSchema>;

const decisionSchema = z.enum(['accepted', 'rejected']);
export type Decision = z.infer<typeof decisionSchema>;

export const chatMessageSchema = projectChildSchema.extend({
  type: z.literal('chatMessage'),
  ...chatTurnSchema.shape,
  proposedItems: z.array(proposalSchema).optional(),
  /** By proposal id. */
  decisions: z.record(z.string(), decisionSchema).optional(),
  /** A question shown after the proposals. */
  followUp: z.string().optional(),
  quickReplies: z.array(z.string()).optional(),
  unreadableCount: z.int().min(0).optional(),
  createdAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
