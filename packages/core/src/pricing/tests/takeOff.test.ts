import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ROOM_TYPES } from '../../vocabulary';
import { measureSchema } from '../priceBook';
import { takeOff } from '../takeOff/takeOff';
import { workingSchema } from '../working';
import { aService, measuredBy } from './builders';

const BEDROOM = {
  roomType: 'bedroom',
  lengthM: 4,
  widthM: 3,
  heightM: 2.6,
} as const;
const BATHROOM = { roomType: 'bathroom', areaM2: 5 } as const;
const HOUSE = { roomType: 'home', areaM2: 96 } as const;

describe('a room', () => {
  it('has a floor of length × width', () => {
    expect(takeOff(measuredBy('floor'), BEDROOM).quantity).toBe(12);
  });

  it('keeps its stated area when it is no rectangle', () => {
    const lShaped = { ...BEDROOM, areaM2: 10 };

    expect(takeOff(measuredBy('floor'), lShaped).quantity).toBe(10);
  });

  it('has walls less the door and window', () => {
    expect(takeOff(measuredBy('walls'), BEDROOM).quantity).toBe(33.1);
  });

  it('has skirting less the doorway', () => {
    expect(takeOff(measuredBy('skirting'), BEDROOM).quantity).toBe(13.1);
  });

  it('gets its width from its area and length', () => {
    const corridor = { areaM2: 6, lengthM: 6 };

    expect(takeOff(measuredBy('perimeter'), corridor).quantity).toBe(14);
  });

  it('gets a typical size, marked assumed, when it has none', () => {
    expect(takeOff(measuredBy('floor'), { roomType: 'kitchen' })).toMatchObject(
      {
        quantity: 9,
        working: { basis: 'assumed' },
      },
    );
  });

  it('is tiled to 2.2 m, less the door, if it is a bathroom', () => {
    expect(takeOff(measuredBy('tiledWalls'), BATHROOM).quantity).toBe(18);
  });

  it('is tiled no higher than its ceiling', () => {
    const attic = { ...BATHROOM, heightM: 2 };

    expect(takeOff(measuredBy('tiledWalls'), attic).quantity).toBe(16.2);
  });

  it.each([
    ['living', 16, 5],
    ['living', 24, 6],
    ['living', 40, 7],
    ['bedroom', 12, 3],
    ['kitchen', 9, 6],
    ['kitchen', 3, 3],
  ] as const)(
    'follows NF C 15-100 for the sockets of a %s of %d m²',
    (roomType, areaM2, sockets) => {
      expect(
        takeOff(measuredBy('sockets'), { roomType, areaM2 }).quantity,
      ).toBe(sockets);
    },
  );
});

describe('a quantity rule', () => {
  it('multiplies the measure by its factor', () => {
    const rubble = aService({
      unit: 'm3',
      quantityRule: { measure: 'floor', factor: 0.15 },
    });

    expect(takeOff(rubble, BEDROOM).quantity).toBe(1.8);
  });

  it('rounds a count up', () => {
    const spotlights = aService({
      unit: 'unit',
      quantityRule: { measure: 'ceiling', factor: 0.5 },
    });

    expect(takeOff(spotlights, BATHROOM).quantity).toBe(3);
  });

  it('marks a typical quantity as assumed', () => {
    const fence = aService({
      unit: 'm',
      quantityRule: { measure: 'one', factor: 20 },
    });

    expect(takeOff(fence, HOUSE)).toMatchObject({
      quantity: 20,
      working: { basis: 'assumed' },
    });
  });

  it('gives any room a positive quantity and a working that can be stored', () => {
    const size = (max: number) =>
      fc.option(fc.double({ min: 0.01, max, noNaN: true }), { nil: undefined });
    const rooms = fc.record({
      roomType: fc.constantFrom(...ROOM_TYPES),
      areaM2: size(2000),
      lengthM: size(50),
      widthM: size(50),
      heightM: size(8),
    });

    fc.assert(
      fc.property(
        fc.constantFrom(...measureSchema.options),
        rooms,
        (measure, room) => {
          const { quantity, working } = takeOff(measuredBy(measure), room);

          expect(quantity).toBeGreaterThan(0);
          expect(workingSchema.parse(working)).toEqual(working);
        },
      ),
      { numRuns: 1000 },
    );
  });
});
