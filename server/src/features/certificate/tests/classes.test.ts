import { expect, it } from 'vitest';
import {
  atAnyAltitude,
  classesByRule,
  classOf,
  isEnergyInClass,
  thresholdsForSurface,
} from '../rules/classes';
import { BEFORE_2021, STANDARD } from '../rules/thresholds';

it.each([
  [69, 'A'],
  [249.9, 'D'],
  [250, 'E'],
  [420, 'G'],
])('puts %d kWh in class %s', (kwh, expected) => {
  expect(classOf(kwh, STANDARD.kwh)).toBe(expected);
});

it('kept a bound in its own class before 2021', () => {
  expect(classOf(230, BEFORE_2021.kwh)).toBe('D');
});

it('takes the worse of energy and emissions for the label', () => {
  expect(classesByRule({ kwh: 200, co2: 55 }, [STANDARD]).label).toBe('E');
});

it('gives no label from energy alone', () => {
  expect(classesByRule({ kwh: 200 }, [STANDARD]).label).toBeUndefined();
});

it('gives no label where the altitude would change it', () => {
  const tables = atAnyAltitude(STANDARD);

  expect(classesByRule({ kwh: 350, co2: 12 }, tables).label).toBeUndefined();
});

it.each([
  [5, 146],
  [8.5, 140],
  [30, 76],
  [120, 70],
])('ends class A of a %d m² home at %d kWh', (surface, bound) => {
  expect(thresholdsForSurface(surface).kwh[0]).toBe(bound);
});

it('accepts energy better than a label that emissions set', () => {
  expect(isEnergyInClass(200, { label: 'E', ghgClass: 'E' }, [STANDARD])).toBe(
    true,
  );
});

it('doubts energy better than a label that emissions do not explain', () => {
  expect(isEnergyInClass(200, { label: 'E', ghgClass: 'B' }, [STANDARD])).toBe(
    false,
  );
});
