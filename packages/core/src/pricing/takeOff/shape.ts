import type { Room, RoomType } from '../../vocabulary';

export type MeasuredRoom = Partial<Room>;

/** A room as a box, with whatever was not given filled in. */
export interface Shape {
  roomType: RoomType;
  area: number;
  length: number;
  width: number;
  height: number;
  isAreaKnown: boolean;
  hasKnownSides: boolean;
  isHeightKnown: boolean;
}

export const TYPICAL_HEIGHT_M = 2.5;

export const TYPICAL_AREAS_M2: Record<RoomType, number> = {
  bathroom: 5,
  kitchen: 9,
  living: 25,
  bedroom: 11,
  toilet: 1.5,
  hall: 6,
  office: 9,
  utility: 4,
  outdoor: 20,
  home: 70,
  other: 12,
};

const USUAL_LENGTH_TO_WIDTH = 1.25;
const LENGTH_TO_WIDTH: Partial<Record<RoomType, number>> = {
  toilet: 1.5,
  hall: 3,
  home: 1.5,
};

export function givenArea({
  areaM2,
  lengthM,
  widthM,
}: MeasuredRoom): number | undefined {
  return areaM2 ?? (lengthM && widthM ? lengthM * widthM : undefined);
}

export function shapeOf(room: MeasuredRoom): Shape {
  const { roomType = 'other', lengthM, widthM, heightM } = room;
  const isAreaKnown = givenArea(room) !== undefined;
  const area = givenArea(room) ?? TYPICAL_AREAS_M2[roomType];
  const proportion = LENGTH_TO_WIDTH[roomType] ?? USUAL_LENGTH_TO_WIDTH;
  const length =
    lengthM ?? (widthM ? area / widthM : Math.sqrt(area * proportion));
  return {
    roomType,
    area,
    length,
    width: widthM ?? area / length,
    height: heightM ?? TYPICAL_HEIGHT_M,
    isAreaKnown,
    hasKnownSides: isAreaKnown && (lengthM ?? widthM) !== undefined,
    isHeightKnown: heightM !== undefined,
  };
}

export function perimeterOf({ length, width }: Shape): number {
  return 2 * (length + width);
}
