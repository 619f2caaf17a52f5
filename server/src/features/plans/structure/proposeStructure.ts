import {
  ROOM_NAMES,
  TRADE_NAMES,
  TRADES,
  usualTrades,
  type Language,
  type PlansReply,
  type PriceBook,
  type ProposedZone,
  type Trade,
  type WorkScope,
} from '@aplomb/core';
import type { OptionalModel } from '../../../shared/ai/OptionalModel';
import { findArea } from '../labels/areas';
import { nameKey, type PlanRoom } from '../labels/rooms';
import { isStorage, roomTypeOf } from '../labels/roomWords';
import { noteClauses } from '../noteClauses';
import {
  askForWork,
  type NotedPlans,
  type WorkAnswer,
  type ZoneWork,
} from './askForWork';

type Work = Omit<ZoneWork, 'name'>;

interface RoomWork {
  room: PlanRoom;
  work: Work;
}

const USUAL: WorkAnswer = { zones: [], otherRooms: 'renovate' };

function wholeHome(language: Language): PlanRoom {
  return { name: ROOM_NAMES.home[language], roomType: 'home' };
}

function newRoom(name: string, language: Language): PlanRoom {
  const isHome = Object.values(ROOM_NAMES.home)
    .map(nameKey)
    .includes(nameKey(name));
  return isHome
    ? wholeHome(language)
    : { name, roomType: roomTypeOf(name) ?? 'other' };
}

/** A model may translate a name, or say "Bedrooms" for them all. */
function roomsMeant(named: PlanRoom, rooms: PlanRoom[]): PlanRoom[] {
  const exact = rooms.filter(
    room => nameKey(room.name) === nameKey(named.name),
  );
  if (exact.length > 0 || named.roomType === 'other') {
    return exact;
  }
  const number = /\d+/.exec(named.name)?.[0] ?? '';
  return rooms.filter(
    room => room.roomType === named.roomType && room.name.endsWith(number),
  );
}

function isNoted({ name, roomType }: PlanRoom, note: string): boolean {
  return noteClauses(note).some(clause =>
    roomType === 'other'
      ? nameKey(clause).includes(nameKey(name))
      : roomType === 'home' || roomType === roomTypeOf(clause),
  );
}

/** The model's area counts only where the note gives that figure for such a room. */
function notedArea(
  { roomType }: PlanRoom,
  { areaM2 }: Work,
  note: string,
): number | undefined {
  return noteClauses(note)
    .filter(clause => (roomTypeOf(clause) ?? 'home') === roomType)
    .map(findArea)
    .find(
      area =>
        area?.isSurelyArea &&
        Math.round(area.areaM2) === Math.round(areaM2 ?? NaN),
    )?.areaM2;
}

function tradesOf(
  { roomType }: PlanRoom,
  scope: WorkScope,
  book: PriceBook,
): Trade[] {
  // The usual work outdoors is the facade of a whole house, which a balcony does not call for.
  return roomType === 'outdoor'
    ? ['outdoor']
    : usualTrades(roomType, scope, book);
}

function toZone(
  room: PlanRoom,
  { work, trades }: Work,
  book: PriceBook,
  language: Language,
): ProposedZone {
  const askedScope = work === 'none' ? undefined : work;
  const workScope = askedScope && isStorage(room.name) ? 'refresh' : askedScope;
  const wanted = [
    ...(workScope ? tradesOf(room, workScope, book) : []),
    ...trades,
  ];
  const packages = TRADES.filter(trade => wanted.includes(trade)).map(
    trade => ({
      name: TRADE_NAMES[trade][language],
      trade,
    }),
  );
  return { ...room, workScope, packages };
}

/** Only a note can say that a room needs more or less than the usual. */
function assignWork(
  { zones, otherRooms }: WorkAnswer,
  { rooms, note, language }: NotedPlans,
): RoomWork[] {
  const named = zones
    .filter(zone => zone !== null)
    .map(zone => ({
      room: newRoom(zone.name, language),
      work: note ? zone : { ...zone, work: USUAL.otherRooms },
    }));
  const homeWork =
    named.find(({ room }) => room.roomType === 'home')?.work.work ?? 'none';
  const askedWork = otherRooms === 'none' ? homeWork : otherRooms;
  const elsewhere: Work = {
    work: note ? askedWork : USUAL.otherRooms,
    trades: [],
  };

  const assigned = new Map(
    rooms.map(room => [nameKey(room.name), { room, work: elsewhere }]),
  );
  for (const { room, work } of named) {
    const meant = roomsMeant(room, rooms);
    const isNew =
      meant.length === 0 && (rooms.length === 0 || isNoted(room, note));
    for (const each of isNew ? [room] : meant) {
      assigned.set(nameKey(each.name), { room: each, work });
    }
  }
  return assigned.size > 0
    ? [...assigned.values()]
    : [{ room: wholeHome(language), work: elsewhere }];
}

/** Every room that our code read is a zone. The model chooses the work, and may add the zones that it sees. */
export async function proposeStructure(
  model: OptionalModel,
  book: PriceBook,
  plans: NotedPlans,
): Promise<Omit<PlansReply, 'files'>> {
  const answer = (await askForWork(model, plans)) ?? USUAL;
  const assigned = assignWork(answer, plans);
  const zones = assigned.flatMap(({ room, work }) => {
    const measured = {
      ...room,
      areaM2: room.areaM2 ?? notedArea(room, work, plans.note),
    };
    if (room.roomType !== 'home' || assigned.length === 1) {
      return toZone(measured, work, book, plans.language);
    }
    // The usual work of a whole home would count each of its rooms a second time.
    return work.trades.length > 0
      ? toZone(measured, { ...work, work: 'none' }, book, plans.language)
      : [];
  });
  return {
    zones,
    isFromModel: answer !== USUAL,
    unreadableCount: answer.zones.filter(zone => zone === null).length,
  };
}
