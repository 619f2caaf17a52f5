import type { RoomType } from '../../vocabulary';
import { shapeOf, TYPICAL_AREAS_M2, type Shape } from './shape';

const STUDIO_M2 = 25;
const M2_PER_BEDROOM = 25;
const M2_PER_BATHROOM = 110;
const SEPARATE_TOILET_FROM_M2 = 45;

interface RoomGroup {
  room: Shape;
  count: number;
}

/** The rooms that a home of this size usually has, scaled to fill its area. */
function typicalLayout(home: Shape): RoomGroup[] {
  const bedrooms = Math.round((home.area - STUDIO_M2) / M2_PER_BEDROOM);
  const counts: [RoomType, number][] = [
    ['living', 1],
    ['kitchen', 1],
    ['hall', 1],
    ['bedroom', Math.max(0, bedrooms)],
    ['bathroom', Math.ceil(home.area / M2_PER_BATHROOM)],
    ['toilet', home.area >= SEPARATE_TOILET_FROM_M2 ? 1 : 0],
  ];
  const typicalArea = counts.reduce(
    (sum, [roomType, count]) => sum + count * TYPICAL_AREAS_M2[roomType],
    0,
  );
  return counts.map(([roomType, count]) => ({
    room: shapeOf({
      roomType,
      areaM2: (TYPICAL_AREAS_M2[roomType] * home.area) / typicalArea,
    }),
    count,
  }));
}

/** A figure of one room, or its sum over the rooms of a whole home. */
export function sumOverRooms(
  shape: Shape,
  figureOf: (room: Shape) => number,
): number {
  if (shape.roomType !== 'home') {
    return figureOf(shape);
  }
  return typicalLayout(shape).reduce(
    (sum, { room, count }) => sum + count * figureOf(room),
    0,
  );
}

/** The same, for work that in a whole home concerns only one type of room. */
export function sumOverRoomsOfType(
  shape: Shape,
  roomType: RoomType,
  figureOf: (room: Shape) => number,
): number {
  if (shape.roomType !== 'home') {
    return figureOf(shape);
  }
  return sumOverRooms(shape, room =>
    room.roomType === roomType ? figureOf(room) : 0,
  );
}
