import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { multiplyToCents, sumAmounts, sumWholeCents } from '../money';

const RUNS = { seed: 2027, numRuns: 20_000 };

/** Few decimals, as people type them, so that many products end in half a cent. */
function anyDecimal(maxDigits) {
  return fc
    .tuple(fc.integer({ min: -maxDigits, max: maxDigits }), fc.nat(3))
    .map(([digits, decimals]) => digits / 10 ** decimals);
}

describe('multiplyToCents', () => {
  it('gives what decimal arithmetic gives', () => {
    fc.assert(
      fc.property(anyDecimal(1e8), anyDecimal(1e5), (price, quantity) => {
        const exact = new Big(price).times(quantity).round(2, Big.roundHalfUp);

        expect(multiplyToCents(price, quantity)).toBe(exact.toNumber());
      }),
      RUNS,
    );
  });
});

describe('sumWholeCents', () => {
  it('gives what decimal arithmetic gives', () => {
    const anyAmount = fc.integer().map(cents => cents / 100);

    fc.assert(
      fc.property(fc.array(anyAmount), amounts => {
        expect(sumWholeCents(amounts)).toBe(sumAmounts(amounts));
      }),
      RUNS,
    );
  });
});
