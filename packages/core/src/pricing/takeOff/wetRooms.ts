import type { Term } from '../working';
import { sumOverRoomsOfType } from './layout';
import { lessDoors } from './openings';
import { perimeterOf, type Shape } from './shape';
import { flatArea, perimeter } from './surfaces';
import { assumed, plus, times } from './terms';

const FULL_TILING_HEIGHT_M = 2.2;
const HALF_TILING_HEIGHT_M = 1.2;
const SPLASHBACK_HEIGHT_M = 0.6;
const BASIN_WALL_M = 1;

/** Three sides of a 1.2 × 0.9 m shower, 2 m high. */
const SHOWER_WALLS_M2 = 6;

const KITCHEN_SHARE_OF_PERIMETER = 1 / 3;
const LONGEST_KITCHEN_RUN_M = 7;

function countBathrooms(shape: Shape): number {
  return sumOverRoomsOfType(shape, 'bathroom', () => 1);
}

function tiledPerimeter(shape: Shape): Term[] {
  if (shape.roomType !== 'home') {
    return perimeter(shape);
  }
  const metres = sumOverRoomsOfType(shape, 'bathroom', perimeterOf);
  return [assumed('bathrooms', metres, 'm')];
}

function tilingHeight({ roomType, height }: Shape): number {
  const isHalfTiled = roomType === 'toilet' || roomType === 'utility';
  return Math.min(
    height,
    isHalfTiled ? HALF_TILING_HEIGHT_M : FULL_TILING_HEIGHT_M,
  );
}

export function kitchenRun(shape: Shape): Term[] {
  const kitchenPerimeter = sumOverRoomsOfType(shape, 'kitchen', perimeterOf);
  const metres = Math.min(
    kitchenPerimeter * KITCHEN_SHARE_OF_PERIMETER,
    LONGEST_KITCHEN_RUN_M,
  );
  return [assumed('kitchenRun', metres, 'm')];
}

export function splashback(shape: Shape): Term[] {
  const hasBasin = shape.roomType === 'bathroom' || shape.roomType === 'toilet';
  const run = hasBasin
    ? [assumed('basin', BASIN_WALL_M, 'm')]
    : kitchenRun(shape);
  return [...run, times(assumed('height', SPLASHBACK_HEIGHT_M, 'm'))];
}

export function tiledWalls(shape: Shape): Term[] {
  if (shape.roomType === 'kitchen') {
    return splashback(shape);
  }
  const height = tilingHeight(shape);
  return [
    ...tiledPerimeter(shape),
    times(assumed('height', height, 'm')),
    lessDoors(countBathrooms(shape), height),
  ];
}

export function wallsAboveTiles(shape: Shape): Term[] {
  const height = shape.height - tilingHeight(shape);
  return [...tiledPerimeter(shape), times(assumed('height', height, 'm'))];
}

export function bathroomFloor(shape: Shape): Term[] {
  if (shape.roomType !== 'home') {
    return flatArea('floor', shape);
  }
  const area = sumOverRoomsOfType(shape, 'bathroom', room => room.area);
  return [assumed('bathrooms', area, 'm2')];
}

export function wetArea(shape: Shape): Term[] {
  const showerWalls = countBathrooms(shape) * SHOWER_WALLS_M2;
  return [
    ...bathroomFloor(shape),
    plus(assumed('showerWalls', showerWalls, 'm2')),
  ];
}
