import Big from 'big.js';

// Amounts are euros held in plain numbers, and all arithmetic on them is decimal:
// in binary, 2.5 × 19.99 falls just short of 49.975 and would round down.

function toCents(amount: Big): number {
  return amount.round(2, Big.roundHalfUp).toNumber();
}

export function multiplyToCents(amount: number, ...factors: number[]): number {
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

export function roundHalfUp(value: number, decimals: number): number {
  return new Big(value).round(decimals, Big.roundHalfUp).toNumber();
}
