import type { BookSearch } from '@aplomb/core';
import type { AiClient } from '../../../shared/ai/AiClient';
import { readAnswer } from '../../../shared/ai/readAnswer';
import type { Conversation } from '../conversation/loadConversation';
import { readFigures } from '../text/readFigures';
import { findRoomKinds, ROOM_KINDS } from '../text/roomKinds';
import { splitClauses } from '../text/splitClauses';
import type { Job } from '../work/Job';
import { answerSchema, wireSchema } from './answerSchema';
import { describeRequest } from './describeRequest';
import { INSTRUCTIONS } from './instructions';
import { readJobs } from './readJobs';
import { shortlistServices } from './shortlistServices';

const ROOMS_SHOWN = 30;
const ANSWER_TOKENS = 1_000;

export interface Understanding {
  jobs: Job[];
  /** The model's own words, for a question that asks for no work. */
  advice?: string;
  unreadableCount: number;
}

interface Tools {
  ai: AiClient;
  search: BookSearch;
  signal: AbortSignal;
}

export async function understandRequest(
  conversation: Conversation,
  { ai, search, signal }: Tools,
): Promise<Understanding> {
  const { thread, soFar } = conversation;
  const kinds = findRoomKinds(thread.requestText);
  const earlierSizes = thread.earlierTexts
    .flatMap(splitClauses)
    .filter(
      clause =>
        findRoomKinds(clause).some(kind => kinds.includes(kind)) &&
        readFigures(clause).some(figure => figure.unit === 'm2'),
    )
    .slice(-6);
  const rooms = soFar.rooms.slice(-ROOMS_SHOWN);
  const services = shortlistServices(thread.requestText, search);
  const answer = await ai.answer({
    name: 'chat',
    messages: [
      ...INSTRUCTIONS,
      {
        role: 'user',
        text: describeRequest(conversation, { rooms, services, earlierSizes }),
      },
    ],
    schema: wireSchema(
      [...ROOM_KINDS.map(kind => kind.id), ...rooms.map(room => room.name)],
      services.map(service => service.code),
    ),
    maxTokens: ANSWER_TOKENS,
    signal,
  });
  const { rooms: entries, advice } = readAnswer(answerSchema, answer);
  const figures = readFigures([...earlierSizes, thread.requestText].join('\n'));
  return {
    ...readJobs(entries, figures, conversation),
    advice: advice ?? undefined,
  };
}
