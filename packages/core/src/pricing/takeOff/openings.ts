import type { Term } from '../working';
import { countDoors, countWindows } from './counts';
import { sumOverRooms } from './layout';
import type { Shape } from './shape';
import { assumed, minus } from './terms';

const DOOR_WIDTH_M = 0.9;
const DOOR_HEIGHT_M = 2;
const WINDOW_M2 = 1.5;
const DOORWAYS_IN_A_HALL = 3;

/** In a whole home, each inside door opens two walls and the front door one. */
export function countDoorways(shape: Shape): number {
  if (shape.roomType === 'home') {
    return 2 * sumOverRooms(shape, countDoors) + 1;
  }
  return shape.roomType === 'hall' ? DOORWAYS_IN_A_HALL : 1;
}

export function lessDoorWidths(count: number): Term {
  return minus(
    assumed(count > 1 ? 'doors' : 'door', count * DOOR_WIDTH_M, 'm'),
  );
}

export function lessDoors(count: number, upToHeight = DOOR_HEIGHT_M): Term {
  const area = count * DOOR_WIDTH_M * Math.min(upToHeight, DOOR_HEIGHT_M);
  return minus(assumed(count > 1 ? 'doors' : 'door', area, 'm2'));
}

export function lessWindows(shape: Shape): Term[] {
  const count = sumOverRooms(shape, countWindows);
  const name = count > 1 ? 'windows' : 'window';
  return count > 0 ? [minus(assumed(name, count * WINDOW_M2, 'm2'))] : [];
}
