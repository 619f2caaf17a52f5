import type { Unit } from '../../vocabulary';
import type { Measure } from '../priceBook';
import type { Site } from '../site';
import type { Term, TermName } from '../working';
import {
  countDoors,
  countLights,
  countRadiators,
  countSockets,
  countWaterPoints,
  countWindows,
} from './counts';
import {
  facade,
  footprint,
  gutters,
  outerPerimeter,
  outerWalls,
  roof,
} from './envelope';
import { sumOverRooms } from './layout';
import type { Shape } from './shape';
import {
  flatArea,
  perimeter,
  roomFloor,
  skirting,
  walls,
  wallsAndCeiling,
} from './surfaces';
import { assumed } from './terms';
import {
  bathroomFloor,
  kitchenRun,
  splashback,
  tiledWalls,
  wallsAboveTiles,
  wetArea,
} from './wetRooms';

interface Method {
  unit: Unit;
  termsFor: (shape: Shape, site: Site) => Term[];
}

/** Whoever asks for a window in a room that usually has none means one. */
function counting(name: TermName, count: (room: Shape) => number): Method {
  return {
    unit: 'unit',
    termsFor: shape => [assumed(name, Math.max(1, sumOverRooms(shape, count)))],
  };
}

export const MEASURES: Record<Exclude<Measure, 'one'>, Method> = {
  floor: { unit: 'm2', termsFor: shape => flatArea('floor', shape) },
  roomFloor: { unit: 'm2', termsFor: roomFloor },
  bathroomFloor: { unit: 'm2', termsFor: bathroomFloor },
  ceiling: { unit: 'm2', termsFor: shape => flatArea('ceiling', shape) },
  walls: { unit: 'm2', termsFor: walls },
  wallsAndCeiling: { unit: 'm2', termsFor: wallsAndCeiling },
  tiledWalls: { unit: 'm2', termsFor: tiledWalls },
  wallsAboveTiles: { unit: 'm2', termsFor: wallsAboveTiles },
  wetArea: { unit: 'm2', termsFor: wetArea },
  splashback: { unit: 'm2', termsFor: splashback },
  footprint: { unit: 'm2', termsFor: footprint },
  outerWalls: { unit: 'm2', termsFor: outerWalls },
  facade: { unit: 'm2', termsFor: facade },
  roof: { unit: 'm2', termsFor: roof },
  skirting: { unit: 'm', termsFor: skirting },
  perimeter: { unit: 'm', termsFor: perimeter },
  outerPerimeter: { unit: 'm', termsFor: outerPerimeter },
  kitchenRun: { unit: 'm', termsFor: kitchenRun },
  gutters: { unit: 'm', termsFor: gutters },
  doors: counting('doorCount', countDoors),
  windows: counting('windowCount', countWindows),
  sockets: counting('sockets', countSockets),
  lights: counting('lights', countLights),
  radiators: counting('radiators', countRadiators),
  waterPoints: counting('waterPoints', countWaterPoints),
  bathrooms: counting('bathrooms', room =>
    room.roomType === 'bathroom' ? 1 : 0,
  ),
};

export function unitOfMeasure(measure: Exclude<Measure, 'one'>): Unit {
  return MEASURES[measure].unit;
}
