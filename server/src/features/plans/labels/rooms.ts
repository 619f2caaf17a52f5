import { foldText, MOST_PLAN_ROOMS, type RoomType } from '@aplomb/core';
import { ApiError } from '../../../shared/http/ApiError';
import type { Label } from './findLabels';
import { nameAlone } from './roomName';
import { roomTypeOf } from './roomWords';

export interface PlanRoom {
  name: string;
  roomType: RoomType;
  areaM2?: number;
}

/** One sheet may round to a tenth what another gives to a hundredth. */
const ROUNDING_M2 = 0.051;

export function nameKey(name: string): string {
  return foldText(name).replace(/s\b|[^\p{L}\d]/gu, '');
}

function hasSameName(first: PlanRoom, second: PlanRoom): boolean {
  return nameKey(first.name) === nameKey(second.name);
}

function hasSameArea(first: PlanRoom, second: PlanRoom): boolean {
  return Math.abs((first.areaM2 ?? NaN) - (second.areaM2 ?? NaN)) < ROUNDING_M2;
}

function hasOtherNumber(first: PlanRoom, second: PlanRoom): boolean {
  const [one, other] = [first, second].map(({ name }) => /\d+/.exec(name)?.[0]);
  return one !== undefined && other !== undefined && one !== other;
}

/** The ways in which two sheets show one room, the surest first. */
const LIKENESSES: ((first: PlanRoom, second: PlanRoom) => boolean)[] = [
  (a, b) => hasSameName(a, b) && hasSameArea(a, b),
  (a, b) =>
    a.roomType === b.roomType && hasSameArea(a, b) && !hasOtherNumber(a, b),
  (a, b) => hasSameName(a, b) && !(a.areaM2 && b.areaM2),
];

/** A room that several sheets show counts once. Two rooms of one sheet stay two, however alike. */
export function mergeSheets(sheets: PlanRoom[][]): PlanRoom[] {
  const merged: PlanRoom[] = [];
  for (const sheet of sheets) {
    const earlier = new Set(merged);
    const added = new Set(sheet);
    for (const isLike of LIKENESSES) {
      for (const room of added) {
        const twin = [...earlier].find(other => isLike(room, other));
        if (twin) {
          twin.areaM2 ??= room.areaM2;
          earlier.delete(twin);
          added.delete(room);
        }
      }
    }
    merged.push(...[...added].map(room => ({ ...room })));
    if (merged.length > MOST_PLAN_ROOMS) {
      throw new ApiError(
        'limit_reached',
        `The plans of a project can show ${MOST_PLAN_ROOMS} rooms at most.`,
      );
    }
  }
  return merged;
}

/** `SALLE DE BAINS` becomes `Salle de bains`, and `WC` stays. */
function withoutShouting(name: string): string {
  const isShouted = /\p{Lu}{4}/u.test(name) && !/\p{Ll}{2}/u.test(name);
  const rest = isShouted ? name.slice(1).toLowerCase() : name.slice(1);
  return (name.charAt(0).toUpperCase() + rest).replace(/\bwc\b/i, 'WC');
}

function toRooms(labels: Label[]): PlanRoom[] {
  return labels.flatMap(({ name = '', area }) => {
    const areaM2 = area?.isSurelyArea ? area.areaM2 : undefined;
    const isRoom = areaM2 ? name !== '' : nameAlone([name]) !== undefined;
    return isRoom
      ? [
          {
            name: withoutShouting(name),
            roomType: roomTypeOf(name) ?? 'other',
            areaM2,
          },
        ]
      : [];
  });
}

export function roomsOfSheet(labels: Label[]): PlanRoom[] {
  return mergeSheets([
    toRooms(labels.filter(label => !label.isInTable)),
    toRooms(labels.filter(label => label.isInTable)),
  ]);
}

/** Numbers the rooms that share a name, so that each zone can be told from the others. */
export function withDistinctNames(rooms: PlanRoom[]): PlanRoom[] {
  const taken = new Set(rooms.map(room => nameKey(room.name)));
  return rooms.map(room => {
    if (!rooms.some(other => other !== room && hasSameName(room, other))) {
      return room;
    }
    const numbered = (count: number): string =>
      /\d$/.test(room.name)
        ? `${room.name} (${count})`
        : `${room.name} ${count}`;
    let count = 1;
    while (taken.has(nameKey(numbered(count)))) {
      count++;
    }
    taken.add(nameKey(numbered(count)));
    return { ...room, name: numbered(count) };
  });
}
