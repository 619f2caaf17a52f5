import { expect, it } from 'vitest';
import { Formatter } from '../../format';
import { describeWorking } from '../describeWorking';
import type { Service } from '../priceBook';
import { takeOff, type MeasuredRoom } from '../takeOff/takeOff';
import { aService } from './builders';

const ENGLISH = new Formatter('en');
const BATHROOM = { roomType: 'bathroom', lengthM: 2.5, widthM: 2 } as const;

function shown(
  fields: Partial<Service>,
  room: MeasuredRoom = BATHROOM,
  format = ENGLISH,
) {
  const { working } = takeOff(aService(fields), room);
  return describeWorking(working, format).replace(/\s/g, ' ');
}

it('shows the sum and names what was assumed', () => {
  expect(shown({})).toBe('9 m × 2.2 m − 1.8 m² door (assumed: height, door)');
});

it('reads in French', () => {
  expect(shown({}, BATHROOM, new Formatter('fr'))).toBe(
    '9 m × 2,2 m − 1,8 m² porte (par hypothèse : hauteur, porte)',
  );
});

it('reads in feet', () => {
  expect(shown({}, BATHROOM, new Formatter('en', 'imperial'))).toContain(
    '29.53 ft × 7.22 ft − 19.38 ft² door',
  );
});

it('marks nothing when every figure was given', () => {
  expect(shown({ quantityRule: { measure: 'floor' } })).toBe('2.5 m × 2 m');
});

it('says when the size of the room was itself assumed', () => {
  expect(shown({}, { roomType: 'bathroom' })).toContain(
    '(typical size assumed)',
  );
});

it('names a lone figure instead of repeating it', () => {
  expect(shown({ quantityRule: { measure: 'floor' } }, { areaM2: 5 })).toBe(
    'floor area',
  );
});

it('marks a count as assumed', () => {
  expect(shown({ unit: 'unit', quantityRule: { measure: 'sockets' } })).toBe(
    'socket count (assumed)',
  );
});

it('brackets a sum before its factor', () => {
  expect(
    shown({ quantityRule: { measure: 'tiledWalls', factor: 0.5 } }),
  ).toContain('(9 m × 2.2 m − 1.8 m² door) × 0.5');
});

it('shows a rate, and that its result was rounded up', () => {
  expect(
    shown({ unit: 'unit', quantityRule: { measure: 'ceiling', factor: 0.5 } }),
  ).toContain('2.5 m × 2 m × 0.5 unit per m², rounded up');
});

it('shows a rate for one square foot', () => {
  const waste = {
    unit: 'm3',
    quantityRule: { measure: 'floor', factor: 0.05 },
  } as const;

  expect(shown(waste, BATHROOM, new Formatter('en', 'imperial'))).toContain(
    '× 0.164 ft³ per ft²',
  );
});

it('says that a quantity was stated', () => {
  expect(describeWorking({ basis: 'read', terms: [] }, ENGLISH)).toBe(
    'stated quantity',
  );
});
