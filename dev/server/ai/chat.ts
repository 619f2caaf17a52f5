import { setTimeout as sleep } from 'node:timers/promises';
import { AI_TIMEOUT_MS, foldText } from '@aplomb/core';
import { readFigures } from '../../../server/src/features/assistant/text/readFigures';
import { findRoomKinds } from '../../../server/src/features/assistant/text/roomKinds';
import type { AiTask } from '../../../server/src/shared/ai/AiClient';
import { ApiError } from '../../../server/src/shared/http/ApiError';

const SLOW_MS = 5_000;

/** Each wish is a name in the price book, so the server has nothing more to ask about it. */
const WISHES_BY_WORDS: [RegExp, ...unknown[]][] = [
  [
    /(redo|renovate|new|refaire|renover) ((an?|my|our|the|la|ma|\d\S*|m2) ){0,3}(bathroom|kitchen|salle d|sdb|cuisine)|cuisine neuve/,
    'renovate',
  ],
  [/walk.in|italienne/, 'walk-in shower'],
  [/paint|peinture|peindre/, 'paint'],
  [/^(?!.*(insulat|isol|til|carrel)).*\b(walls|murs)\b/, 'paint walls'],
  [/flooring|new floor|\bsol\b|parquet|\boak|chene/, 'oak flooring'],
  [/laminate|stratifie/, 'laminate'],
  [/\btiles?\b|carrelage/, 'floor tiles'],
  [/carpet|moquette/, 'carpet'],
  [/concrete|beton cire/, 'polished concrete'],
  [/\bloft|attic|combles/, 'loft insulation'],
  [
    /(insulat|isol)\w* (\S+ ){0,2}(walls|murs)|wall insulation/,
    'wall insulation',
  ],
  [/(insulat|isol)\w* (\S+ ){0,2}(floor|planchers? bas)/, 'floor insulation'],
  [/windows|glazing|fenetres|vitrage/, 'double glazing'],
  [/heat pump(?! water)|pompe a chaleur/, 'heat pump'],
  [/heat.pump water|thermodynamique/, 'heat pump water heater'],
  [/ventilation|vmc/, 'ventilation'],
  [/test invalid/, 'smoke alarm', { quantity: -1 }],
];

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
  const text = foldText(request);
  const lastMessage = foldText(request.split('\n').at(-1) ?? '');
  if (lastMessage.includes('test timeout')) {
    await wait(2 * AI_TIMEOUT_MS, task.signal);
  }
  if (lastMessage.includes('test slow')) {
    await wait(SLOW_MS, task.signal);
  }

  const work = WISHES_BY_WORDS.filter(([words]) => words.test(text)).flatMap(
    ([, ...wishes]) => wishes,
  );
  const [kind] = findRoomKinds(text);
  if (!kind && work.length === 0) {
    return { rooms: [] };
  }
  const m2 = readFigures(text).find(({ unit }) => unit === 'm2')?.value ?? null;
  return { rooms: [{ room: kind?.id ?? 'whole home', m2, work }] };
}
