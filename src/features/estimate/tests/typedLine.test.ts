import { Formatter, lineTotal, type LineDraft } from '@aplomb/core';
import { aLine, anUnpricedLine } from '../../../../test/support/builders';
import {
  lineChanges,
  toTypedLine,
  typedLineSchema,
  type TypedLine,
} from '../domain/typedLine';

const METRIC = new Formatter('en');
const IMPERIAL = new Formatter('en', 'imperial');
const NO_PRICES = { economy: '', standard: '', premium: '' };

function changesAfter(
  line: LineDraft,
  edits: Partial<TypedLine>,
  format = METRIC,
) {
  const typed = { ...toTypedLine(line, format), ...edits };
  const checked = typedLineSchema(typed.unit, format).parse(typed);
  return lineChanges(line, typed, checked, format);
}

it.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['1 234,56', 1234.56],
  ['18 m²', 18],
  ['18m2', 18],
])('reads the quantity %s', (quantity, stored) => {
  expect(changesAfter(aLine(), { quantity }).quantity).toBe(stored);
});

it.each(['', '0', '-2', '1,234', '18 m', 'twelve', '100001'])(
  'refuses "%s" as a quantity in m²',
  quantity => {
    expect(() => changesAfter(aLine(), { quantity })).toThrow(/quantity/);
  },
);

it('reads a price typed with its unit', () => {
  const prices = { ...NO_PRICES, standard: '80 €/m²' };

  expect(changesAfter(aLine(), { prices }).unitPriceMid).toBe(80);
});

it('gives every level the one price that was typed', () => {
  const prices = { ...NO_PRICES, premium: '40' };

  expect(changesAfter(anUnpricedLine(), { prices })).toMatchObject({
    unitPriceLow: 40,
    unitPriceMid: 40,
    unitPriceHigh: 40,
  });
});

it('takes zero for a price', () => {
  const prices = { economy: '0', standard: '100', premium: '150' };

  expect(changesAfter(aLine(), { prices }).unitPriceLow).toBe(0);
});

it('marks a changed price as typed, and writes only its level', () => {
  const prices = { economy: '5', standard: '90', premium: '150' };

  expect(changesAfter(aLine(), { prices })).toStrictEqual({
    unitPriceMid: 90,
    priceOrigin: { kind: 'typed' },
  });
});

it('drops the working of a quantity that was typed over', () => {
  const line = aLine({ working: { basis: 'read', terms: [] } });

  expect(changesAfter(line, { quantity: '3' })).toStrictEqual({
    quantity: 3,
    unit: 'm2',
    working: undefined,
  });
});

it('changes the brand with the quality', () => {
  const brands = { standard: 'Marazzi', premium: 'Porcelanosa' };
  const line = aLine({ brand: 'Marazzi', brands });

  expect(changesAfter(line, { quality: 'premium' })).toStrictEqual({
    quality: 'premium',
    brand: 'Porcelanosa',
  });
});

describe('in imperial units', () => {
  it.each([18.37, 0.01, 20_000])(
    'changes nothing in an untouched line of %d m²',
    quantity => {
      expect(changesAfter(aLine({ quantity }), {}, IMPERIAL)).toStrictEqual({});
    },
  );

  it('totals what was typed in feet to the cent', () => {
    const edits = {
      quantity: '2.5 ft²',
      prices: { ...NO_PRICES, standard: '19.99' },
    };
    const line = {
      ...aLine(),
      unitPriceLow: 1,
      unitPriceMid: 1,
      unitPriceHigh: 1,
    };

    const changes = changesAfter(line, edits, IMPERIAL);

    expect(lineTotal({ ...line, ...changes })).toBe(49.98);
  });

  it('refuses a price that is past the limit once it is metric', () => {
    const prices = { ...NO_PRICES, standard: '100000' };

    expect(() => changesAfter(aLine(), { prices }, IMPERIAL)).toThrow(/92903/);
  });
});
