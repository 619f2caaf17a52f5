import { expect, it } from 'vitest';
import { chooseFigures } from '../dpe/chooseFigures';

function chooseOnScan(kwh, surfaces, kwhPerYear?) {
  return chooseFigures(
    {},
    { kwh, co2: [] },
    { surfaces, kwhPerYear, isScanned: true },
  );
}

it('prefers the reading that the total confirms to a more frequent one', () => {
  const figures = chooseOnScan([412, 412, 412, 42], { all: [100] }, 4_250);

  expect(figures.kwh).toBe(42);
});

it('prefers the surface that the total confirms to a more frequent one', () => {
  const figures = chooseOnScan([200], { all: [68, 68, 68, 63] }, 12_620);

  expect(figures.surfaceM2).toBe(63);
});

it('drops a surface that the total contradicts, however often it was read', () => {
  const surfaces = { all: [68, 68, 68], agreed: 68 };

  expect(chooseOnScan([200, 200, 200], surfaces, 12_620)).toEqual({ kwh: 200 });
});

it('gives no figure when the readings differ and there is no total', () => {
  expect(chooseOnScan([231, 237, 231], { all: [] }).kwh).toBeUndefined();
});

it('does not let a scanned total stand in for a figure that was not read', () => {
  const figures = chooseOnScan([], { all: [63], agreed: 63 }, 12_620);

  expect(figures.kwh).toBeUndefined();
});
