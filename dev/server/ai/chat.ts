import { setTimeout as sleep } from 'node:timers/promises';
import { AI_TIMEOUT_MS, foldText } from '@aplomb/core';
import { readFigures } from '../../../server/src/features/assistant/text/readFigures';
import { findRoomKinds } from '../../../server/src/features/assistant/text/roomKinds';
import type { AiTask } from '../../../server/src/shared/ai/AiClient';
import { ApiError } from '../../../server/src/shared/http/ApiError';

const SLOW_MS = 5_000;

const CODES_BY_WORDS: [RegExp, ...string[]][] = [
  [
    /(redo|renovate|new|refaire|renover) (\S+ ){0,3}(bathroom|kitchen|salle d|sdb|cuisine)|cuisine neuve/,
    'renovate-whole-room',
  ],
  [/walk.in|italienne/, 'walk-in-shower'],
  [/paint|peinture|peindre/, 'paint-walls', 'paint-ceiling'],
  [/colou?r|couleur|^(?!.*(insulat|isol)).*\b(walls|murs)\b/, 'paint-walls'],
  [/laminate|stratifie/, 'laminate-floor'],
  [/\btiles?\b|carrelage/, 'floor-tiling'],
  [/carpet|moquette/, 'carpet'],
  [/concrete|beton cire/, 'polished-concrete'],
  [
    /^(?!.*(laminate|stratifie|tile|carrelage|carpet|moquette|concrete|beton)).*(flooring|new floor|\bsol\b|parquet|\boak|chene)/,
    'engineered-wood-floor',
  ],
  [/\bloft|attic|combles/, 'loft-insulation'],
  [
    /(insulat|isol)\w* (\S+ ){0,2}(walls|murs)|wall insulation/,
    'internal-wall-insulation',
  ],
  [/(insulat|isol)\w* (\S+ ){0,2}(floor|planchers? bas)/, 'floor-insulation'],
  [/windows|glazing|fenetres|vitrage/, 'pvc-window'],
  [/heat pump(?! water)|pompe a chaleur/, 'air-water-heat-pump'],
  [/heat.pump water|thermodynamique/, 'heat-pump-water-heater'],
  [/ventilation|vmc/, 'humidity-ventilation'],
];

const VALID_ITEM = { code: 'smoke-alarm' };
const INVALID_ITEM = { label: 'Item with no price', quantity: -1 };

/** The user's words, which the prompt quotes on its last line. */
function requestOf(task: AiTask): string {
  const prompt = task.messages.at(-1)?.text ?? '';
  return JSON.parse(/^Request: (.*)$/m.exec(prompt)?.[1] ?? '""');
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
  const request = requestOf(task);
  const text = foldText(request);
  const lastMessage = foldText(request.split('\n').at(-1) ?? '');
  if (lastMessage.includes('test timeout')) {
    await wait(2 * AI_TIMEOUT_MS, task.signal);
  }
  if (lastMessage.includes('test slow')) {
    await wait(SLOW_MS, task.signal);
  }

  const work = [
    ...CODES_BY_WORDS.filter(([words]) => words.test(text)).flatMap(
      ([, ...codes]) => codes.map(code => ({ code })),
    ),
    ...(text.includes('test invalid') ? [VALID_ITEM, INVALID_ITEM] : []),
  ];
  const [kind] = findRoomKinds(text);
  if (!kind && work.length === 0) {
    return { rooms: [] };
  }
  const m2 = readFigures(text).find(figure => figure.unit === 'm2')?.value;
  return { rooms: [{ room: kind?.id ?? 'whole home', m2, work }] };
}
