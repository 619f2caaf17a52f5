import { multiplyToCents } from '../money';
import type { LineDraft } from '../records';
import type { Quality } from '../vocabulary';

export const PRICE_FIELDS = {
  economy: 'unitPriceLow',
  standard: 'unitPriceMid',
  premium: 'unitPriceHigh',
} as const;

export type ThreePrices = Record<(typeof PRICE_FIELDS)[Quality], number>;
export type Priced<Line extends LineDraft> = Line & ThreePrices;

export function isPriced<Line extends LineDraft>(
  line: Line,
): line is Priced<Line> {
  return (
    line.unitPriceLow !== undefined &&
    line.unitPriceMid !== undefined &&
    line.unitPriceHigh !== undefined
  );
}

export function priceAt(prices: ThreePrices, quality: Quality): number {
  return prices[PRICE_FIELDS[quality]];
}

export function unitPrice(line: Priced<LineDraft>): number {
  return priceAt(line, line.quality);
}

export function lineTotal(line: Priced<LineDraft>): number {
  return multiplyToCents(unitPrice(line), line.quantity);
}

/** Such a line is flagged for review, never silently sorted. */
export function hasPricesOutOfOrder(prices: ThreePrices): boolean {
  return (
    prices.unitPriceLow > prices.unitPriceMid ||
    prices.unitPriceMid > prices.unitPriceHigh
  );
}

/** The fields that change with a line's quality: the brand follows it, where the line has one for each level. */
export function qualityChange(
  line: LineDraft,
  quality: Quality,
): Pick<LineDraft, 'quality' | 'brand'> {
  return { quality, brand: line.brands ? line.brands[quality] : line.brand };
}
