import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { multiplyToCents } from '../../money';
import { foldText } from '../foldText';
import { Formatter } from '../Formatter';
import { parseTypedNumber } from '../typedNumber';

const english = new Formatter('en');
const french = new Formatter('fr');
const imperial = new Formatter('en', 'imperial');

describe('writing figures', () => {
  it('writes euros in English', () => {
    expect(english.money(4576)).toBe('€4,576.00');
  });

  it('writes euros in French', () => {
    expect(french.money(4576)).toBe('4\u202f576,00\u00a0€');
  });

  it('does not show a surface of zero', () => {
    expect(english.surface(0)).toBeUndefined();
  });

  it('starts a field with text that reads back as the same number', () => {
    const readsBack = fc.property(
      fc.nat(100_000_000),
      fc.constantFrom(english, french),
      (thousandths, format) => {
        const value = thousandths / 1000;

        expect(parseTypedNumber(format.forInput(value))).toEqual({
          kind: 'number',
          value,
        });
      },
    );

    fc.assert(readsBack, {
      seed: 1,
      numRuns: 2000,
      examples: [[1234, english]],
    });
  });
});

describe('imperial units', () => {
  it('shows an area in square feet', () => {
    expect(imperial.quantity(10, 'm2')).toBe('107.64\u00a0ft²');
  });

  it('shows a price by the square foot', () => {
    expect(imperial.pricePerUnit(100, 'm2')).toBe('€9.29 / ft²');
  });

  it('gives a line’s price the decimals that it needs to multiply out', () => {
    expect(imperial.fineUnitPrice(13.75, 'm2')).toBe('€1.2774');
  });

  it('leaves counts alone', () => {
    expect(imperial.quantity(3, 'unit')).toBe('3\u00a0units');
  });

  it('stores a line typed in feet with the total that was typed', () => {
    const keepsTotal = fc.property(
      fc.integer({ min: 1, max: 50_000 }),
      fc.nat(50_000),
      fc.constantFrom('m', 'm2', 'm3'),
      (tenths, cents, unit) => {
        const quantity = imperial.convert.storedQuantity(tenths / 10, unit);
        const price = imperial.convert.storedPrice(cents / 100, unit);

        expect(multiplyToCents(price, quantity)).toBe(
          multiplyToCents(cents / 100, tenths / 10),
        );
      },
    );

    fc.assert(keepsTotal, {
      seed: 2,
      numRuns: 5000,
      examples: [[25, 1999, 'm2']],
    });
  });
});

it('folds case, accents, ligatures and spaces', () => {
  expect(foldText('  Gros ŒUVRE   à l’Étage ')).toBe("gros oeuvre a l'etage");
});
