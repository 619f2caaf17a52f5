import Big from 'big.js';

// Amounts are euros held in plain numbers, and every result is that of decimal arithmetic:
// in binary, 2.5 × 19.99 falls just short of 49.975 and would round down.

/** Below this many cents, a binary product is off by far less than the margin. */
const BINARY_LIMIT_CENTS = 1e11;
const BINARY_MARGIN_CENTS = 0.01;

function toCents(amount: Big): number {
  return amount.round(2, Big.roundHalfUp).toNumber();
}

function isClearOfHalfCent(cents: number): boolean {
  return (
    Math.abs(cents) < BINARY_LIMIT_CENTS &&
    Math.abs(cents - Math.round(cents)) < 0.5 - BINARY_MARGIN_CENTS
  );
}

/** Decimal arithmetic is slow on a phone, so it is kept for the products that binary could round the wrong way. */
export function multiplyToCents(amount: number, ...factors: number[]): number {
  const cents = factors.reduce(
    (product, factor) => product * factor,
    amount * 100,
  );
  if (isClearOfHalfCent(cents)) {
    return Math.round(cents) / 100;
  }
  return toCents(
    factors.reduce((product, factor) => product.times(factor), new Big(amount)),
  );
}

export function divideToCents(amount: number, divisor: number): number {
  return toCents(new Big(amount).div(divisor));
}

export function sumAmounts(amounts: readonly number[]): number {
  return toCents(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

/** For amounts that are already rounded to cents, which add up exactly as whole numbers. */
export function sumWholeCents(amounts: readonly number[]): number {
  return (
    amounts.reduce((cents, amount) => cents + Math.round(amount * 100), 0) / 100
  );
}

export function roundHalfUp(value: number, decimals: number): number {
  return new Big(value).round(decimals, Big.roundHalfUp).toNumber();
}
