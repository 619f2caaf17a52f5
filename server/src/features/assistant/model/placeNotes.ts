import { foldText, givenArea, type Room, type WorkScope } from '@aplomb/core';
import type { Conversation } from '../conversation/loadConversation';
import {
  isInUnit,
  readFigures,
  toRoomSize,
  type Figure,
} from '../text/readFigures';
import { readCeilingHeight } from '../text/readSite';
import { isAskingToRedo } from '../text/readWish';
import {
  isBathroomWork,
  kindOf,
  ROOM_KINDS,
  WHOLE_HOME,
  type RoomKind,
} from '../text/roomKinds';
import type { RoomNote } from './noteWishes';

/** Leaves space for a number within the limit of a room's name. */
const NAME_STEM_CHARACTERS = 110;

export interface PlacedNote {
  room: Room;
  /** As code reads it in the request. */
  scope?: WorkScope;
  wishes: string[];
}

function isIndoorRoom({ roomType }: Pick<Room, 'roomType'>): boolean {
  return roomType !== 'home' && roomType !== 'outdoor';
}

/** One of the project's rooms where there is one, so that lines land in its zone. */
function findRoom(note: RoomNote, { soFar, pricing }: Conversation): Room {
  const id =
    note.room === WHOLE_HOME.id && isBathroomWork(note.wishes)
      ? 'bathroom'
      : note.room;
  const kind = ROOM_KINDS.find(candidate => candidate.id === id);
  const known = soFar.rooms.findLast(room =>
    kind ? kindOf(room) === kind : foldText(room.name) === foldText(id),
  );
  return known
    ? { roomType: kindOf(known)?.roomType, ...known }
    : { name: kind?.name[pricing.language] ?? id, roomType: kind?.roomType };
}

/** The model may say which figure is a room's area, but only among those that the user wrote. */
function findArea(
  kind: RoomKind | undefined,
  m2: number | null,
  figures: Figure[],
): Figure | undefined {
  const possible = figures.filter(
    figure =>
      isInUnit(figure, 'm2') &&
      !figure.isAmountOfWork &&
      (figure.areaOf ?? kind) === kind,
  );
  return (
    possible.find(({ value }) => value === m2) ??
    possible.find(({ areaOf }) => areaOf)
  );
}

function withEarlierSize(room: Room, earlierFigures: Figure[]): Room {
  const area = earlierFigures.findLast(
    ({ areaOf }) => areaOf && areaOf === kindOf(room),
  );
  return area && !givenArea(room) ? { ...room, ...toRoomSize(area) } : room;
}

function anotherRoomLike({ name, roomType }: Room, takenNames: string[]): Room {
  const stem = name.replace(/ \d+$/, '').slice(0, NAME_STEM_CHARACTERS);
  let number = 2;
  while (takenNames.includes(`${stem} ${number}`)) {
    number += 1;
  }
  return { name: `${stem} ${number}`, roomType };
}

/** A wall between two rooms is noted under both, but comes down once. */
function withSharedWorkOnce(notes: RoomNote[]): RoomNote[] {
  return notes.map(note => ({
    ...note,
    wishes: note.wishes.filter(
      wish =>
        !/\b(between|entre)\b/.test(wish) ||
        notes.find(({ wishes }) => wishes.includes(wish)) === note,
    ),
  }));
}

/** The whole home and its garden are redone only on the model's word: "renovating my flat" is often mere context. */
function scopeInRequest(
  kind: RoomKind | undefined,
  request: string,
): WorkScope | undefined {
  return kind && isIndoorRoom(kind) && isAskingToRedo(kind, request)
    ? 'renovate'
    : undefined;
}

/** Gives each of the model's notes its room, with all that is known of its size. */
export function placeNotes(
  notes: RoomNote[],
  conversation: Conversation,
): PlacedNote[] {
  const { requestText, earlierText } = conversation.thread;
  const knownNames = conversation.soFar.rooms.map(({ name }) => name);
  const earlierFigures = readFigures(earlierText);
  const heightM = readCeilingHeight(`${earlierText}\n${requestText}`);
  const placed = new Map<string, PlacedNote>();
  let unusedFigures = readFigures(requestText);

  for (const note of withSharedWorkOnce(notes)) {
    const found = findRoom(note, conversation);
    const kind = kindOf(found);
    const area = findArea(kind, note.m2, unusedFigures);
    unusedFigures = unusedFigures.filter(figure => figure !== area);

    // A second bedroom shows itself by an area of its own, or by being called "the other bedroom".
    const isAnother = placed.has(found.name)
      ? area !== undefined && isIndoorRoom(found)
      : knownNames.includes(found.name) &&
        kind?.another.test(foldText(requestText));
    const room = isAnother
      ? anotherRoomLike(found, [...knownNames, ...placed.keys()])
      : withEarlierSize(found, earlierFigures);
    const before = placed.get(room.name);
    placed.set(room.name, {
      room: before?.room ?? { heightM, ...room, ...(area && toRoomSize(area)) },
      scope: scopeInRequest(kind, requestText),
      wishes: [...(before?.wishes ?? []), ...note.wishes],
    });
  }
  return [...placed.values()];
}
