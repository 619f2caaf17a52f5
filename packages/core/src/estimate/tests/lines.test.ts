import { expect, it } from 'vitest';
import { aLine } from '../../../../../test/support/builders';
import { hasPricesOutOfOrder, lineTotal, qualityChange } from '../lines';

it.each([
  ['economy', 100],
  ['standard', 200],
  ['premium', 300],
])('prices two of a %s line at %d', (quality, total) => {
  const line = aLine({
    quantity: 2,
    quality,
    unitPriceLow: 50,
    unitPriceMid: 100,
    unitPriceHigh: 150,
  });

  expect(lineTotal(line)).toBe(total);
});

it.each([
  [2.5, 19.99, 49.98],
  [3.5, 10.01, 35.04],
  [1, 1.005, 1.01],
])('rounds %d × %d half up, to %d', (quantity, unitPriceMid, total) => {
  expect(lineTotal(aLine({ quantity, unitPriceMid }))).toBe(total);
});

it('flags a low price above the middle one', () => {
  expect(
    hasPricesOutOfOrder({
      unitPriceLow: 90,
      unitPriceMid: 80,
      unitPriceHigh: 125,
    }),
  ).toBe(true);
});

it('does not flag one price for all levels', () => {
  expect(
    hasPricesOutOfOrder({
      unitPriceLow: 80,
      unitPriceMid: 80,
      unitPriceHigh: 80,
    }),
  ).toBe(false);
});

it('changes the brand with the quality', () => {
  const line = aLine({
    brand: 'Marazzi',
    brands: { standard: 'Marazzi', premium: 'Porcelanosa' },
  });

  expect(qualityChange(line, 'premium').brand).toBe('Porcelanosa');
});
