import { LIMITS, type BookSearch } from '@aplomb/core';
import { ApiError } from '../../../shared/http/ApiError';
import type { Conversation } from '../conversation/loadConversation';
import { WHOLE_HOME } from '../text/roomKinds';
import type { Job } from '../work/Job';
import { adviseOn } from './adviseOn';
import { JobReader } from './JobReader';
import { noteWishes, type Notes } from './noteWishes';
import { placeNotes } from './placeNotes';
import type { AskModel } from './Prompt';

export interface Understanding {
  jobs: Job[];
  /** Wishes that the model took for no building work. */
  skipped: string[];
  advice?: string;
  unreadableCount: number;
}

/** A certificate's advice comes as a list, which needs no model to take it apart. */
function noteCertificate({ source, thread }: Conversation): Notes | undefined {
  const wishes = thread.requestText.match(/(?<=^- ).+/gm);
  return source === 'certificate' && wishes
    ? { notes: [{ room: WHOLE_HOME.id, m2: null, wishes }], unreadableCount: 0 }
    : undefined;
}

export async function understandRequest(
  conversation: Conversation,
  search: BookSearch,
  ask: AskModel,
): Promise<Understanding> {
  const { thread, pricing } = conversation;
  const { notes, unreadableCount } =
    noteCertificate(conversation) ?? (await noteWishes(conversation, ask));
  if (notes.length === 0 && thread.requestText.includes('?')) {
    const advice = await adviseOn(thread.requestText, pricing.language, ask);
    return { jobs: [], skipped: [], advice, unreadableCount };
  }
  if (notes.flatMap(note => note.wishes).length > LIMITS.wishesPerMessage) {
    throw new ApiError(
      'too_many_wishes',
      `A message can ask for ${LIMITS.wishesPerMessage} pieces of work at most.`,
    );
  }
  const reader = new JobReader(conversation, search, ask);
  const readings = await Promise.all(
    placeNotes(notes, conversation).map(note => reader.read(note)),
  );
  return {
    jobs: readings.map(reading => reading.job),
    skipped: readings.flatMap(reading => reading.skipped),
    unreadableCount: readings.reduce(
      (sum, reading) => sum + reading.unreadableCount,
      unreadableCount,
    ),
  };
}
