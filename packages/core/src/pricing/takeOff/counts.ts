import type { RoomType } from '../../vocabulary';
import type { Shape } from './shape';

const M2_PER_WINDOW = 12;
const M2_PER_LIGHT = 15;
const M2_PER_RADIATOR = 20;

const WINDOWLESS: RoomType[] = ['bathroom', 'toilet', 'hall', 'utility'];
const UNHEATED: RoomType[] = ['toilet', 'hall', 'utility'];

const WATER_POINTS: Partial<Record<RoomType, number>> = {
  bathroom: 2,
  kitchen: 2,
  utility: 2,
  toilet: 1,
};

/** The doors off a hall belong to the rooms that they lead to. */
export function countDoors({ roomType }: Shape): number {
  return roomType === 'hall' ? 0 : 1;
}

export function countWindows({ roomType, area }: Shape): number {
  return WINDOWLESS.includes(roomType)
    ? 0
    : Math.max(1, Math.round(area / M2_PER_WINDOW));
}

/** The minimums of NF C 15-100. */
export function countSockets({ roomType, area }: Shape): number {
  switch (roomType) {
    case 'living':
      return Math.min(7, Math.max(5, Math.ceil(area / 4)));
    case 'kitchen':
      return area < 4 ? 3 : 6;
    case 'bedroom':
    case 'office':
    case 'other':
      return 3;
    case 'toilet':
      return 0;
    default:
      return 1;
  }
}

export function countLights({ area }: Shape): number {
  return Math.ceil(area / M2_PER_LIGHT);
}

export function countRadiators({ roomType, area }: Shape): number {
  return UNHEATED.includes(roomType) ? 0 : Math.ceil(area / M2_PER_RADIATOR);
}

export function countWaterPoints({ roomType }: Shape): number {
  return WATER_POINTS[roomType] ?? 0;
}
