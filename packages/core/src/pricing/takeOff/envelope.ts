import type { Site } from '../site';
import type { Term } from '../working';
import { lessDoors, lessWindows } from './openings';
import { perimeterOf, shapeOf, type Shape } from './shape';
import { flatArea, heightTerm, perimeter } from './surfaces';
import { assumed, known, times, withoutDeductions } from './terms';

const LARGEST_SINGLE_STOREY_M2 = 110;
const FLOOR_THICKNESS_M = 0.3;

/** A 30° pitch, over the walls' thickness and the eaves. */
const ROOF_TO_FOOTPRINT = 1.3;

/** The rest of a flat's walls are shared with neighbours or the stairs. */
const FLAT_OUTER_SHARE = 0.5;

function isFlat({ floor = 0, hasLift = false }: Site): boolean {
  return floor > 0 || hasLift;
}

function storeys(home: Shape, site: Site): Term {
  if (site.storeys) {
    return known('storeys', site.storeys);
  }
  if (home.hasKnownSides) {
    const levels = Math.round(home.area / (home.length * home.width));
    return assumed('storeys', Math.max(1, levels));
  }
  const isOnOneLevel = isFlat(site) || home.area <= LARGEST_SINGLE_STOREY_M2;
  return assumed('storeys', isOnOneLevel ? 1 : 2);
}

function groundFloor(shape: Shape, site: Site): Shape {
  if (shape.roomType !== 'home') {
    return shape;
  }
  const area = shape.area / storeys(shape, site).value;
  return shape.hasKnownSides
    ? { ...shape, area: shape.length * shape.width }
    : shapeOf({ roomType: 'home', areaM2: area });
}

export function footprint(shape: Shape, site: Site): Term[] {
  if (shape.roomType !== 'home') {
    return flatArea('floor', shape);
  }
  const { area } = groundFloor(shape, site);
  return shape.isAreaKnown && site.storeys
    ? [known('footprint', area, 'm2')]
    : [assumed('footprint', area, 'm2')];
}

export function roof(shape: Shape, site: Site): Term[] {
  return [
    ...footprint(shape, site),
    times(assumed('slope', ROOF_TO_FOOTPRINT)),
  ];
}

export function gutters(shape: Shape, site: Site): Term[] {
  const { length } = groundFloor(shape, site);
  return [assumed('length', length, 'm'), times(assumed('eaves', 2))];
}

export function outerPerimeter(shape: Shape, site: Site): Term[] {
  return shape.roomType === 'home'
    ? [assumed('outerWall', perimeterOf(groundFloor(shape, site)), 'm')]
    : perimeter(shape);
}

export function outerWalls(shape: Shape, site: Site): Term[] {
  if (shape.roomType !== 'home') {
    return wallWithWindows(shape.length, shape);
  }
  if (isFlat(site)) {
    return wallWithWindows(perimeterOf(shape) * FLAT_OUTER_SHARE, shape);
  }
  const levels = storeys(shape, site);
  return [
    ...outerPerimeter(shape, site),
    times(assumed('height', shape.height + FLOOR_THICKNESS_M, 'm')),
    ...(levels.value > 1 ? [times(levels)] : []),
    lessDoors(1),
    ...lessWindows(shape),
  ];
}

/** The outer walls with their openings, which a scaffold stands in front of too. */
export function facade(shape: Shape, site: Site): Term[] {
  return withoutDeductions(outerWalls(shape, site));
}

function wallWithWindows(metres: number, shape: Shape): Term[] {
  return [
    assumed('outerWall', metres, 'm'),
    times(heightTerm(shape)),
    ...lessWindows(shape),
  ];
}
