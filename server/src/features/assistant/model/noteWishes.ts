import { foldText, type Proposal } from '@aplomb/core';
import { z } from 'zod';
import { quoteForPrompt } from '../../../shared/ai/quoteForPrompt';
import { readAnswer, readItems } from '../../../shared/ai/readAnswer';
import { toWireSchema } from '../../../shared/ai/toWireSchema';
import type { Conversation } from '../conversation/loadConversation';
import { readFigures } from '../text/readFigures';
import {
  findRoomKinds,
  kindOf,
  ROOM_KINDS,
  WHOLE_HOME,
} from '../text/roomKinds';
import type { AskModel } from './Prompt';
import { WISH_INSTRUCTIONS } from './wishInstructions';

/** Code keeps decided work from being proposed again, so the model needs only the latest of it. */
const DECISIONS_SHOWN = 8;
const ROOMS_SHOWN = 30;
const ANSWER_TOKENS = 800;
const ALWAYS_ON_OFFER = ['whole home', 'outdoors', 'other room'];

const ASKING_THE_PRICE =
  /\b(how much|cost|price|estimate|combien|coute?|prix|devis|chiffre[rz]|estime[rz])\b/;

const wishSchema = z.string().trim().min(1);
const noteSchema = z.object({
  room: z.string().trim().min(1).max(120),
  m2: z.number().nullable(),
  work: z.array(z.unknown()),
});
const answerSchema = z.object({ rooms: z.array(z.unknown()) });

export interface RoomNote {
  /** A kind of room, or the name of a known one. */
  room: string;
  m2: number | null;
  wishes: string[];
}

export interface Notes {
  notes: RoomNote[];

  unreadableCount: number;
}

function quoteAll(texts: string[]): string {
  return texts.map(quoteForPrompt).join(', ');
}

function latestLabels(lines: Proposal[]): string {
  return quoteAll(lines.slice(-DECISIONS_SHOWN).map(line => line.label));
}

/** Small models cannot be trusted to multiply sides or to convert feet. */
function convertedAreas(request: string): string {
  return readFigures(request)
    .filter(({ unit }) => unit === 'm2')
    .filter(({ typed, value }) => parseFloat(typed.replace(',', '.')) !== value)
    .map(({ typed, value }) => `${typed} = ${value} m2`)
    .join(', ');
}

/** A request that names rooms is about those, or about the home at large. */
function roomsOnOffer({ soFar, thread }: Conversation): {
  kindIds: string[];
  roomNames: string[];
} {
  const request = foldText(thread.requestText);
  const named = findRoomKinds(request);
  // A toilet is as often a fitting as a room.
  const isOpen = named.every(
    ({ id }) => id === 'toilet' || ALWAYS_ON_OFFER.includes(id),
  );
  const kinds = ROOM_KINDS.filter(
    kind => isOpen || named.includes(kind) || ALWAYS_ON_OFFER.includes(kind.id),
  );
  const rooms = soFar.rooms.filter(
    room =>
      isOpen ||
      named.some(kind => kind === kindOf(room)) ||
      request.includes(foldText(room.name)),
  );
  return {
    kindIds: kinds.map(kind => kind.id),
    roomNames: rooms.slice(-ROOMS_SHOWN).map(room => room.name),
  };
}

/** A small model stops after the first room, or takes "how much?" for small talk, unless the schema asks for more. */
function fewestRooms({
  thread: { requestText: request },
  source,
}: Conversation): number {
  const isAskingForWork =
    source !== 'assistant' || ASKING_THE_PRICE.test(foldText(request));
  const rooms = readFigures(request)
    .filter(({ areaOf }) => areaOf && areaOf !== WHOLE_HOME)
    .map(({ areaOf, value }) => `${areaOf?.id} ${value}`);
  return Math.max(new Set(rooms).size, isAskingForWork ? 1 : 0);
}

/** What changes least comes first, for the model server's cache. */
function describeRequest(
  { project, soFar, thread }: Conversation,
  roomNames: string[],
): string {
  const facts = [
    project.name,
    project.city,
    project.surfaceM2 && `${project.surfaceM2} m2`,
  ];
  const sections = {
    Project: quoteForPrompt(facts.filter(Boolean).join(', ')),
    'Already accepted': latestLabels(soFar.accepted),
    'Already rejected': latestLabels(soFar.rejected),
    'Known rooms': quoteAll(roomNames.slice(0, -1)),
    'Current room': quoteAll(roomNames.slice(-1)),
    Areas: convertedAreas(thread.requestText),
    Request: quoteForPrompt(thread.requestText),
  };
  return Object.entries(sections)
    .filter(([, content]) => content)
    .map(([title, content]) => `${title}: ${content}`)
    .join('\n');
}

/**
 * Has the model put the request as a few words for each wish, room by room.
 * It sees no services yet: shown a list of them, a small model copies it out.
 */
export async function noteWishes(
  conversation: Conversation,
  ask: AskModel,
): Promise<Notes> {
  const { kindIds, roomNames } = roomsOnOffer(conversation);
  const wireNote = noteSchema.extend({
    room: z.enum([...kindIds, ...roomNames]),
    work: z.array(wishSchema),
  });
  const answer = await ask({
    messages: [
      ...WISH_INSTRUCTIONS,
      { role: 'user', text: describeRequest(conversation, roomNames) },
    ],
    schema: toWireSchema(
      answerSchema.extend({
        rooms: z.array(wireNote).min(fewestRooms(conversation)),
      }),
    ),
    maxTokens: ANSWER_TOKENS,
  });

  const { rooms } = readAnswer(answerSchema, answer);
  const entries = readItems(noteSchema, rooms);
  const notes: RoomNote[] = [];
  let { unreadableCount } = entries;
  for (const { room, m2, work } of entries.items) {
    const wishes = readItems(wishSchema, work);
    notes.push({ room, m2, wishes: wishes.items });
    unreadableCount += wishes.unreadableCount;
  }
  return { notes, unreadableCount };
}
