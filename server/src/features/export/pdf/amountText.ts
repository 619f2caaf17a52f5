import type { Report } from '../report/Report';

/** Work without a price never shows as 0.00. */
export function amountText(
  amount: number | undefined,
  { kind, format, words }: Report,
): string {
  if (amount !== undefined) {
    return format.money(amount);
  }
  return kind === 'estimate' ? words.estimate.toPrice : '';
}
