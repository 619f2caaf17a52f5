import { roundHalfUp } from '../../money';
import { workOut, type Term } from '../working';
import { sumOverRooms } from './layout';
import {
  countDoorways,
  lessDoors,
  lessDoorWidths,
  lessWindows,
} from './openings';
import { perimeterOf, type Shape } from './shape';
import { assumed, known, plus, times } from './terms';

const ADDED_ROOM_M2 = 20;

function areaTerm(name: 'floor' | 'ceiling', shape: Shape): Term {
  return shape.isAreaKnown
    ? known(name, shape.area, 'm2')
    : assumed(name, shape.area, 'm2');
}

export function heightTerm(shape: Shape): Term {
  return shape.isHeightKnown
    ? known('height', shape.height, 'm')
    : assumed('height', shape.height, 'm');
}

/** Where the area given is not length × width, the room is no rectangle and the area stands. */
export function flatArea(name: 'floor' | 'ceiling', shape: Shape): Term[] {
  const sides = [
    known('length', shape.length, 'm'),
    times(known('width', shape.width, 'm')),
  ];
  const isRectangle = workOut({ terms: sides }) === roundHalfUp(shape.area, 2);
  return shape.hasKnownSides && isRectangle ? sides : [areaTerm(name, shape)];
}

/** For work that makes one room, such as an extension, and is never the size of the whole home. */
export function roomFloor(shape: Shape): Term[] {
  return shape.roomType === 'home'
    ? [assumed('typical', ADDED_ROOM_M2, 'm2')]
    : flatArea('floor', shape);
}

export function perimeter(shape: Shape): Term[] {
  const metres = sumOverRooms(shape, perimeterOf);
  if (shape.roomType === 'home') {
    return [assumed('roomPerimeters', metres, 'm')];
  }
  return shape.hasKnownSides
    ? [known('perimeter', metres, 'm')]
    : [assumed('perimeter', metres, 'm')];
}

export function skirting(shape: Shape): Term[] {
  return [...perimeter(shape), lessDoorWidths(countDoorways(shape))];
}

export function walls(shape: Shape): Term[] {
  return [
    ...perimeter(shape),
    times(heightTerm(shape)),
    lessDoors(countDoorways(shape)),
    ...lessWindows(shape),
  ];
}

export function wallsAndCeiling(shape: Shape): Term[] {
  return [...walls(shape), plus(areaTerm('ceiling', shape))];
}
