import { describe, expect, it } from 'vitest';
import { takeOff } from '../takeOff/takeOff';
import { aService, measuredBy } from './builders';

const HOUSE = { roomType: 'home', areaM2: 96 } as const;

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

  it.each([
    ['outerPerimeter', 40],
    ['bathroomFloor', 6],
    ['roomFloor', 20],
  ] as const)('counts only the part that %s concerns', (measure, quantity) => {
    expect(takeOff(measuredBy(measure), HOUSE).quantity).toBe(quantity);
  });

  it('has a facade that takes in its doors and windows', () => {
    expect(takeOff(measuredBy('facade'), HOUSE).quantity).toBe(40 * 2.8);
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
