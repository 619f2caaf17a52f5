import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ROOM_TYPES } from '../../vocabulary';
import { measureSchema, type Measure } from '../priceBook';
import { takeOff } from '../takeOff/takeOff';
import { workingSchema } from '../working';
import { aService } from './builders';

const measuredBy = (measure: Measure) =>
  aService({ quantityRule: { measure } });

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

describe('a whole home', () => {
  it('has about two and a half times its floor area in walls', () => {
    const { quantity } = takeOff(measuredBy('walls'), HOUSE);

    expect(quantity / HOUSE.areaM2).toBeGreaterThan(2.2);
    expect(quantity / HOUSE.areaM2).toBeLessThan(2.8);
  });

  it("is measured, at the project's surface, when no room is named", () => {
    expect(
      takeOff(measuredBy('floor'), undefined, { surfaceM2: 64 }).quantity,
    ).toBe(64);
  });

  it('has a typical size when the surface is 0', () => {
    const { working } = takeOff(measuredBy('floor'), undefined, {
      surfaceM2: 0,
    });

    expect(working.basis).toBe('assumed');
  });

  it('has half the roof on two storeys', () => {
    expect(
      takeOff(measuredBy('roof'), HOUSE, { site: { storeys: 1 } }).quantity,
    ).toBe(124.8);
    expect(
      takeOff(measuredBy('roof'), HOUSE, { site: { storeys: 2 } }).quantity,
    ).toBe(62.4);
  });

  it('has more outer wall on two storeys', () => {
    const outerWalls = (storeys: number) =>
      takeOff(measuredBy('outerWalls'), HOUSE, { site: { storeys } }).quantity;

    expect(outerWalls(2)).toBeGreaterThan(1.4 * outerWalls(1));
  });

  it('has as many storeys as its footprint goes into its area', () => {
    const bungalow = { roomType: 'home', lengthM: 15, widthM: 10 } as const;

    const { working } = takeOff(measuredBy('outerWalls'), bungalow);

    expect(working.terms.map(term => term.name)).not.toContain('storeys');
  });

  it('shares half of its walls if it is a flat', () => {
    const { working } = takeOff(measuredBy('outerWalls'), HOUSE, {
      site: { floor: 3 },
    });

    expect(working.terms[0]).toMatchObject({ name: 'outerWall', value: 20 });
  });

  it('lends its roof to a line filed under Outdoors', () => {
    const terrace = { roomType: 'outdoor', areaM2: 15 } as const;

    expect(
      takeOff(measuredBy('roof'), terrace, { surfaceM2: 96 }).quantity,
    ).toBe(124.8);
  });

  it('does not lend its footprint to a slab outdoors', () => {
    const terrace = { roomType: 'outdoor', areaM2: 15 } as const;

    expect(
      takeOff(measuredBy('footprint'), terrace, { surfaceM2: 96 }).quantity,
    ).toBe(15);
  });

  it('does not lend its area to a terrace', () => {
    const decking = aService({
      trade: 'outdoor',
      quantityRule: { measure: 'floor' },
    });

    expect(takeOff(decking, HOUSE).quantity).toBe(20);
  });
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
