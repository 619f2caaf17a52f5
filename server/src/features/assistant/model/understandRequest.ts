import type { BookSearch } from '@aplomb/core';
import type { Conversation } from '../conversation/loadConversation';
import type { Job } from '../work/Job';
import { adviseOn } from './adviseOn';
import { JobReader } from './JobReader';
import { noteWishes } from './noteWishes';
import { placeNotes } from './placeNotes';
import type { AskModel } from './Prompt';

export interface Understanding {
  jobs: Job[];
  advice?: string;
  unreadableCount: number;
}

export async function understandRequest(
  conversation: Conversation,
  search: BookSearch,
  ask: AskModel,
): Promise<Understanding> {
  const { thread, pricing } = conversation;
  const { notes, unreadableCount } = await noteWishes(conversation, ask);
  if (notes.length === 0 && thread.requestText.includes('?')) {
    const advice = await adviseOn(thread.requestText, pricing.language, ask);
    return { jobs: [], advice, unreadableCount };
  }
  const reader = new JobReader(conversation, search, ask);
  const readings = await Promise.all(
    placeNotes(notes, conversation).map(note => reader.read(note)),
  );
  return {
    jobs: readings.map(reading => reading.job),
    unreadableCount: readings.reduce(
      (sum, reading) => sum + reading.unreadableCount,
      unreadableCount,
    ),
  };
}
