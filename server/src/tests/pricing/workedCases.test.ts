import { sumLines, type Proposal, type Room } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import {
  aDraft,
  book,
  reviewDrafts,
  tickedDrafts,
  withSuggestions,
} from './realBook';

// The expected quantities come from the plans drawn below, and use nothing of the take-off.

/** The cost ranges below hold at this index, so moving the book does not break them. */
const BT01_OF_RANGES = 133.3;

function quantityOf(code: string, lines: Proposal[]) {
  return lines.find(line => line.serviceCode === code)?.quantity ?? 0;
}

function costPerM2(lines: Proposal[], areaM2: number) {
  return (sumLines(lines) / areaM2) * (BT01_OF_RANGES / book.bt01);
}

function gapBetween(quantity: number, measured: number) {
  return Math.abs(quantity / measured - 1);
}

// 2.50 × 2.00 m, 2.50 m high, with one 0.90 × 2.00 m door. A shower and a basin.
describe('a full 5 m² bathroom', () => {
  const room: Room = {
    name: 'Bathroom',
    roomType: 'bathroom',
    lengthM: 2.5,
    widthM: 2,
    heightM: 2.5,
  };
  const lines = withSuggestions(tickedDrafts(room, 'gut'));
  const floor = 2.5 * 2;
  const perimeter = 2 * (2.5 + 2);
  const tiledWalls = perimeter * 2.2 - 0.9 * 2;

  it.each([
    ['remove-floor-tiles', floor],
    ['remove-wall-tiles', tiledWalls],
    ['water-supply-point', 2],
    ['waste-point', 2],
    ['floor-levelling', floor],
    ['waterproofing', floor + (0.9 + 1.2 + 0.9) * 2],
    ['floor-tiling', floor],
    ['wall-tiling', tiledWalls],
    ['walk-in-shower', 1],
    ['paint-walls', perimeter * (2.5 - 2.2)],
    ['paint-ceiling', floor],
  ])('has the measured quantity of %s', (code, measured) => {
    expect(quantityOf(code, lines)).toBeCloseTo(measured);
  });

  it('costs between €1,200 and €2,400 a square metre', () => {
    expect(costPerM2(lines, 5)).toBeGreaterThan(1200);
    expect(costPerM2(lines, 5)).toBeLessThan(2400);
  });

  it('counts nothing twice', () => {
    expect(reviewDrafts(lines).doubles).toEqual([]);
  });
});

// Living room 5 × 4, bedroom 4 × 3, kitchen 3 × 2.4, bathroom 2.2 × 2, toilet 1.4 × 1 and
// hall 4 × 1.25, all 2.50 m high. Five inside doors and a front door, each 0.83 × 2.04 m.
// Three 1.20 × 1.25 m windows and a 1.40 × 2.15 m French window.
describe('a 50 m² flat refresh, from its area alone', () => {
  const room: Room = { name: 'Flat', roomType: 'home', areaM2: 50 };
  const dryFloors = 5 * 4 + 4 * 3 + 4 * 1.25;
  const lines = withSuggestions([
    ...tickedDrafts(room, 'refresh'),
    aDraft('replace-socket', room),
    aDraft('laminate-floor', room, dryFloors),
  ]);
  const perimeters = 18 + 14 + 10.8 + 8.4 + 4.8 + 10.5;
  const doorFaces = 5 * 2 + 1;
  const glazing = 3 * 1.2 * 1.25 + 1.4 * 2.15;

  it.each([
    ['paint-walls', perimeters * 2.5 - doorFaces * 0.83 * 2.04 - glazing],
    ['paint-ceiling', 50],
    ['paint-door', 5],
    ['paint-skirting', perimeters - doorFaces * 0.83],
    ['remove-soft-floor', dryFloors],
    ['floor-underlay', dryFloors],
    ['replace-socket', 5 + 3 + 6 + 1 + 1],
  ])('is within 7%% of the measured quantity of %s', (code, measured) => {
    expect(gapBetween(quantityOf(code, lines), measured)).toBeLessThan(0.07);
  });

  it('costs between €200 and €500 a square metre', () => {
    expect(costPerM2(lines, 50)).toBeGreaterThan(200);
    expect(costPerM2(lines, 50)).toBeLessThan(500);
  });

  it('counts nothing twice', () => {
    expect(reviewDrafts(lines).doubles).toEqual([]);
  });
});

// One storey, 12.50 × 8.00 m inside and 13.10 × 8.60 m outside, 2.70 m to the eaves.
// Six 1.20 × 1.25 m windows, a 1.40 × 2.15 m French window and a 0.90 × 2.15 m door.
describe('a 100 m² energy retrofit, from its area alone', () => {
  const room: Room = { name: 'House', roomType: 'home', areaM2: 100 };
  const improvements = [
    'loft-insulation',
    'external-wall-insulation',
    'floor-insulation',
    'pvc-window',
    'air-water-heat-pump',
    'heat-pump-water-heater',
  ].map(code => aDraft(code, room));
  const lines = withSuggestions(improvements);
  const openings = 6 * 1.2 * 1.25 + 1.4 * 2.15 + 0.9 * 2.15;

  it.each([
    ['loft-insulation', 12.5 * 8],
    ['floor-insulation', 12.5 * 8],
    ['external-wall-insulation', 2 * (13.1 + 8.6) * 2.7 - openings],
    ['pvc-window', 7],
    ['air-inlet', 7],
    ['humidity-ventilation', 1],
    ['heating-flush', 1],
  ])('is within 7%% of the measured quantity of %s', (code, measured) => {
    expect(gapBetween(quantityOf(code, lines), measured)).toBeLessThan(0.07);
  });

  it('costs between €400 and €700 a square metre', () => {
    expect(costPerM2(lines, 100)).toBeGreaterThan(400);
    expect(costPerM2(lines, 100)).toBeLessThan(700);
  });

  it('counts nothing twice', () => {
    expect(reviewDrafts(lines).doubles).toEqual([]);
  });
});
