import {
  LIMITS,
  priceAt,
  QUALITIES,
  type Formatter,
  type Quality,
  type ThreePrices,
  type Unit,
} from '@aplomb/core';
import { z } from 'zod';
import { numberField } from '../../../shared/ui/forms/fields';

/** Three prices as a form holds them: text, in the user's units. */
export type TypedPrices = Record<Quality, string>;

/** The same once they are read, in stored units. A level may be left empty. */
export type CheckedPrices = Record<Quality, number | undefined>;

export function perQuality<Value>(
  valueAt: (quality: Quality) => Value,
): Record<Quality, Value> {
  return {
    economy: valueAt('economy'),
    standard: valueAt('standard'),
    premium: valueAt('premium'),
  };
}

export function priceSuffix(unit: Unit, format: Formatter): string {
  return unit === 'lump' ? '€' : `€/${format.unit(unit)}`;
}

export function priceText(
  stored: number,
  unit: Unit,
  format: Formatter,
): string {
  return format.forInput(format.convert.shownPrice(stored, unit));
}

/** One price for all levels shows once, at `mainLevel`, so that changing it changes them all. */
export function toTypedPrices(
  prices: ThreePrices | undefined,
  mainLevel: Quality,
  unit: Unit,
  format: Formatter,
): TypedPrices {
  if (!prices) {
    return perQuality(() => '');
  }
  const hasOnePrice = QUALITIES.every(
    level => priceAt(prices, level) === prices.unitPriceMid,
  );
  return perQuality(level =>
    hasOnePrice && level !== mainLevel
      ? ''
      : priceText(priceAt(prices, level), unit, format),
  );
}

export function typedPricesSchema(
  unit: Unit,
  format: Formatter,
): z.ZodType<CheckedPrices, TypedPrices> {
  const limit = Math.floor(format.convert.shownPrice(LIMITS.unitPrice, unit));
  const price = z
    .number()
    .min(0)
    .max(limit)
    .transform(shown => format.convert.storedPrice(shown, unit));
  return z.object(
    perQuality(() => numberField(price.optional(), priceSuffix(unit, format))),
  );
}

/** A level left empty takes the price of its neighbour. With all three empty, there is no price. */
export function withAllLevels({
  economy,
  standard,
  premium,
}: CheckedPrices): ThreePrices | undefined {
  const middle = standard ?? economy ?? premium;
  if (middle === undefined) {
    return undefined;
  }
  return {
    unitPriceLow: economy ?? middle,
    unitPriceMid: middle,
    unitPriceHigh: premium ?? middle,
  };
}

/** What valid fields come to. One that still shows its `opening` price keeps it, since the text may only approximate it. */
export function readPrices(
  typed: TypedPrices,
  opening: ThreePrices | undefined,
  unit: Unit,
  format: Formatter,
): ThreePrices | undefined {
  const checked = typedPricesSchema(unit, format).parse(typed);
  return withAllLevels(
    perQuality(level => {
      const stored = opening && priceAt(opening, level);
      const isUntouched =
        stored !== undefined &&
        typed[level] === priceText(stored, unit, format);
      return isUntouched ? stored : checked[level];
    }),
  );
}
