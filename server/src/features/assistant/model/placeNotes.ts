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
  kindOf,
  ROOM_KINDS,
  WHOLE_HOME,
  type RoomKind,
} from '../text/roomKinds';
import type { RoomNote } from './noteWishes';

export interface PlacedNote {
  room: Room;
  /** As code reads it in the request. */
  scope?: WorkScope;
  wishes: string[];
}

/** One of the project's rooms where there is one, so that lines land in its zone. */
function findRoom(id: string, { soFar, pricing }: Conversation): Room {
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
  const stem = name.replace(/ \d+$/, '');
  let number = 2;
  while (takenNames.includes(`${stem} ${number}`)) {
    number += 1;
  }
  return { name: `${stem} ${number}`, roomType };
}

/** Gives each of the model's notes its room, with all that is known of its size. */
export function placeNotes(
  notes: RoomNote[],
  conversation: Conversation,
): PlacedNote[] {
  const { thread, soFar, source } = conversation;
  const earlierFigures = thread.earlierTexts.flatMap(readFigures);
  const heightM = readCeilingHeight(
    [...thread.earlierTexts, thread.requestText].join('\n'),
  );
  const placed = new Map<string, PlacedNote>();
  let figures = readFigures(thread.requestText);

  for (const note of notes) {
    const found = findRoom(
      source === 'certificate' ? WHOLE_HOME.id : note.room,
      conversation,
    );
    const kind = kindOf(found);
    const area = findArea(kind, note.m2, figures);
    figures = figures.filter(figure => figure !== area);

    const takenNames = [
      ...soFar.rooms.map(({ name }) => name),
      ...placed.keys(),
    ];
    const isAnother = placed.has(found.name)
      ? area !== undefined &&
        found.roomType !== 'home' &&
        found.roomType !== 'outdoor'
      : takenNames.includes(found.name) &&
        note.room === kind?.id &&
        kind.another.test(foldText(thread.requestText));
    const room = isAnother
      ? anotherRoomLike(found, takenNames)
      : withEarlierSize(found, earlierFigures);
    const before = placed.get(room.name);
    placed.set(room.name, {
      room: before?.room ?? { heightM, ...room, ...(area && toRoomSize(area)) },
      scope:
        kind &&
        kind !== WHOLE_HOME &&
        kind.roomType !== 'outdoor' &&
        isAskingToRedo(kind, thread.requestText)
          ? 'renovate'
          : undefined,
      wishes: [...(before?.wishes ?? []), ...note.wishes],
    });
  }
  return [...placed.values()];
}
