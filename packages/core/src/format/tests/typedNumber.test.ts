import { expect, it } from 'vitest';
import { parseTypedNumber } from '../typedNumber';

it.each([
  ['12', 12],
  ['12,5', 12.5],
  ['12.5', 12.5],
  [' 12,50 ', 12.5],
  [',5', 0.5],
  ['12.', 12],
  ['0,125', 0.125],
  ['1234,567', 1234.567],
  ['1 234,56', 1234.56],
  ['1\u00a0234,56', 1234.56],
  ['1\u202f234.56', 1234.56],
  ["1'234.56", 1234.56],
  ['1,234.56', 1234.56],
  ['1.234,56', 1234.56],
  ['1,234,567', 1234567],
  ['1  200', 1200],
  ['\u202d1 200\u202c', 1200],
  ['€80', 80],
  ['80 €', 80],
  ['80 EUR', 80],
  ['-3', -3],
  ['１２', 12],
])('reads "%s" as %d', (typed, value) => {
  expect(parseTypedNumber(typed)).toEqual({ kind: 'number', value });
});

it.each(['50 m²', '50m2', '50 M2'])(
  'reads "%s" in a field of square metres',
  typed => {
    expect(parseTypedNumber(typed, 'm²')).toEqual({
      kind: 'number',
      value: 50,
    });
  },
);

it("refuses a unit other than the field's", () => {
  expect(parseTypedNumber('500 ft²', 'm²')).toEqual({ kind: 'invalid' });
});

it.each(['1,234', '1.234', '12,500 €'])('does not guess at "%s"', typed => {
  expect(parseTypedNumber(typed)).toEqual({ kind: 'ambiguous' });
});

it.each([
  'abc',
  '.',
  '€',
  '1e3',
  '0x10',
  '1 2',
  '1,2,3',
  '3 x 4',
  '10-12',
  'Infinity',
])('refuses "%s"', typed => {
  expect(parseTypedNumber(typed)).toEqual({ kind: 'invalid' });
});

it('does not take a blank for zero', () => {
  expect(parseTypedNumber('  ')).toEqual({ kind: 'empty' });
});
