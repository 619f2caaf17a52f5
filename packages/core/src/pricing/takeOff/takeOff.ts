import { roundHalfUp } from '../../money';
import type { Unit } from '../../vocabulary';
import type { Measure, Service } from '../priceBook';
import type { PricingContext } from '../PricingContext';
import { workOut, type Term, type Working } from '../working';
import { MEASURES } from './measures';
import { givenArea, shapeOf, type MeasuredRoom } from './shape';
import { assumed, known, withoutDeductions } from './terms';

export { TYPICAL_AREAS_M2, TYPICAL_HEIGHT_M, type MeasuredRoom } from './shape';

export interface TakeOff {
  quantity: number;
  working: Working;
}

type Property = Pick<PricingContext, 'site' | 'surfaceM2'>;

const SMALLEST_QUANTITY = 0.01;
const WHOLE_UNITS: Unit[] = ['unit', 'lump'];
const OUTSIDE: Measure[] = ['outerWalls', 'facade', 'roof', 'gutters'];

/** How much of a service a room needs. With no room, it is the whole home. */
export function takeOff(
  service: Service,
  room?: MeasuredRoom,
  property: Property = {},
): TakeOff {
  const exact = workingFor(service, room, property);
  const shouldRoundUp =
    WHOLE_UNITS.includes(service.unit) &&
    workOut({ ...exact, isRoundedUp: true }) !== workOut(exact);
  const working = shouldRoundUp ? { ...exact, isRoundedUp: true } : exact;
  return { quantity: Math.max(workOut(working), SMALLEST_QUANTITY), working };
}

function workingFor(
  service: Service,
  room: MeasuredRoom | undefined,
  { site = {}, surfaceM2 }: Property,
): Working {
  const { measure, factor = 1 } = service.quantityRule;
  if (measure === 'one') {
    return WHOLE_UNITS.includes(service.unit) && factor === 1
      ? { basis: 'calculated', terms: [known('once', 1)] }
      : { basis: 'assumed', terms: [assumed('typical', factor, service.unit)] };
  }
  const shape = shapeOf(roomToMeasure(service, room, surfaceM2));
  const { unit, termsFor } = MEASURES[measure];
  return {
    basis: shape.isAreaKnown ? 'calculated' : 'assumed',
    terms: withOpeningsThatFit(termsFor(shape, site)),
    factor: ratioTerm(factor, service.unit, unit),
  };
}

function roomToMeasure(
  { trade, quantityRule }: Service,
  room: MeasuredRoom = { roomType: 'home' },
  surfaceM2?: number,
): MeasuredRoom {
  const homeArea = surfaceM2 || undefined;
  if (room.roomType === 'home') {
    // A terrace is not the size of the house.
    return trade === 'outdoor'
      ? { roomType: 'outdoor' }
      : { ...room, areaM2: givenArea(room) ?? homeArea };
  }
  return isPartOfTheHouse(quantityRule.measure, room)
    ? { roomType: 'home', areaM2: homeArea }
    : room;
}

/** A roof or facade filed under "Outdoors", or under a mere heading, is still that of the house. */
function isPartOfTheHouse(measure: Measure, room: MeasuredRoom): boolean {
  const { roomType = 'other' } = room;
  if (roomType === 'outdoor') {
    return OUTSIDE.includes(measure);
  }
  const isOnlyAHeading = roomType === 'other' && !givenArea(room);
  return isOnlyAHeading && [...OUTSIDE, 'footprint'].includes(measure);
}

/** A cupboard has less wall than a typical door and window would take from it. */
function withOpeningsThatFit(terms: Term[]): Term[] {
  return workOut({ terms }) > 0 ? terms : withoutDeductions(terms);
}

function ratioTerm(
  factor: number,
  unit: Unit,
  perUnit: Unit,
): Term | undefined {
  const ratio: Term = {
    name: 'ratio',
    value: roundHalfUp(factor, 3),
    isAssumed: true,
  };
  if (unit !== perUnit) {
    return { ...ratio, unit, perUnit };
  }
  return factor === 1 ? undefined : ratio;
}
