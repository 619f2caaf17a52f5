import { setTimeout as sleep } from 'node:timers/promises';
import { AI_TIMEOUT_MS, BookSearch, foldText } from '@aplomb/core';
import { shortlistServices } from '../../../server/src/features/assistant/model/shortlistServices';
import { readFigures } from '../../../server/src/features/assistant/text/readFigures';
import { findRoomKinds } from '../../../server/src/features/assistant/text/roomKinds';
import { splitClauses } from '../../../server/src/features/assistant/text/splitClauses';
import { loadPriceBook } from '../../../server/src/features/prices';
import type { AiTask } from '../../../server/src/shared/ai/AiClient';
import { ApiError } from '../../../server/src/shared/http/ApiError';

const SLOW_MS = 5_000;

const CANNED_WISHES: [RegExp, ...unknown[]][] = [
  [
    /(redo|renovate|new|refaire|renover) ((an?|my|our|the|la|ma|\d\S*|m2) ){0,3}(bathroom|kitchen|salle d|sdb|cuisine)|cuisine neuve/,
    'renovate',
  ],
  [
    /^(re)?(paint|peindre) (?!.*(wall|ceiling|door|mur|plafond|porte))/,
    'paint',
  ],
  [/test invalid/, 'smoke alarm', { quantity: -1 }],
];

const search = new BookSearch(loadPriceBook());

function namesAService(clause: string): boolean {
  const words = clause.split(' ');
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [clause, ...words, ...pairs].some(
    name => shortlistServices(name, search)[0]?.isExact,
  );
}

function wishesIn(clause: string): unknown[] {
  const canned = CANNED_WISHES.find(([words]) => words.test(foldText(clause)));
  return canned?.slice(1) ?? (namesAService(clause) ? [clause] : []);
}

async function wait(milliseconds: number, signal: AbortSignal): Promise<void> {
  try {
    await sleep(milliseconds, undefined, { signal });
  } catch {
    throw new ApiError('ai_timeout', 'The model took too long to answer.');
  }
}

/** Canned answers, chosen by the words of the request. "test slow", "test timeout" and "test invalid" do as they say. */
export async function answerChat(task: AiTask): Promise<unknown> {
  const prompt = task.messages.at(-1)?.text ?? '';
  const quoted = /^Request: (.*)$/m.exec(prompt)?.[1];
  if (!quoted) {
    // The other prompts ask for advice, or for a code from a shortlist whose best comes first.
    return {
      advice: null,
      code: /^[a-z-]+(?=:)/.exec(prompt)?.[0] ?? 'not-work',
    };
  }
  const request: string = JSON.parse(quoted);

  const lastMessage = foldText(request.split('\n').at(-1) ?? '');
  if (lastMessage.includes('test timeout')) {
    await wait(2 * AI_TIMEOUT_MS, task.signal);
  }
  if (lastMessage.includes('test slow')) {
    await wait(SLOW_MS, task.signal);
  }

  const kinds = findRoomKinds(request);
  const m2 =
    readFigures(request).find(({ unit }) => unit === 'm2')?.value ?? null;
  const notes = new Map<string, unknown[]>();
  let room = kinds[0]?.id ?? 'whole home';
  for (const clause of splitClauses(request)) {
    room = findRoomKinds(clause)[0]?.id ?? room;
    notes.set(room, [...(notes.get(room) ?? []), ...wishesIn(clause)]);
  }
  return { rooms: [...notes].map(([id, work]) => ({ room: id, m2, work })) };
}
