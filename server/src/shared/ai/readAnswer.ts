import type { z } from 'zod';
import { ApiError } from '../http/ApiError';

function unreadableAnswer(): ApiError {
  return new ApiError('ai_failed', "The model's answer could not be read.");
}

export function parseModelJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw unreadableAnswer();
  }
}

/** Validates an answer as a whole. Leave its lists as `z.unknown()` items, for `readItems`. */
export function readAnswer<Answer>(
  schema: z.ZodType<Answer>,
  answer: unknown,
): Answer {
  const result = schema.safeParse(answer);
  if (!result.success) {
    throw unreadableAnswer();
  }
  return result.data;
}

/** Validates items one by one, so that one bad item does not cost the user the others. */
export function readItems<Item>(
  schema: z.ZodType<Item>,
  candidates: readonly unknown[],
): { items: Item[]; unreadableCount: number } {
  const items = candidates
    .map(candidate => schema.safeParse(candidate))
    .filter(result => result.success)
    .map(result => result.data);
  return { items, unreadableCount: candidates.length - items.length };
}
