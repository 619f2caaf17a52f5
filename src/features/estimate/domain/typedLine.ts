import {
  isPriced,
  lineDraftSchema,
  priceAt,
  QUALITIES,
  qualityChange,
  type Formatter,
  type LineDraft,
  type Quality,
  type ThreePrices,
  type Unit,
} from '@aplomb/core';
import { z } from 'zod';
import { changedFields } from '../../../shared/application/changedFields';
import {
  numberField,
  optionalTextField,
} from '../../../shared/ui/forms/fields';

/** A line as its form holds it: text, in the user's units. */
export interface TypedLine {
  label: string;
  description: string;
  quantity: string;
  unit: Unit;
  quality: Quality;
  prices: Record<Quality, string>;
  brands: Record<Quality, string>;
}

/** The same once its numbers are read. They are still in the user's units. */
export interface CheckedLine extends Omit<
  TypedLine,
  'quantity' | 'prices' | 'brands'
> {
  quantity: number;
  prices: Record<Quality, number | undefined>;
  brands: Record<Quality, string | undefined>;
}

function perQuality<Value>(
  valueAt: (quality: Quality) => Value,
): Record<Quality, Value> {
  return {
    economy: valueAt('economy'),
    standard: valueAt('standard'),
    premium: valueAt('premium'),
  };
}

const { label, quantity, unit, quality, unitPriceMid, brand, description } =
  lineDraftSchema.shape;

export const typedLineSchema: z.ZodType<CheckedLine, TypedLine> = z
  .object({
    label,
    description: description.unwrap(),
    quantity: numberField(quantity),
    unit,
    quality,
    prices: z.object(perQuality(() => numberField(unitPriceMid))),
    brands: z.object(perQuality(() => optionalTextField(brand))),
  })
  .check(({ value, issues }) => {
    if (QUALITIES.every(level => value.prices[level] === undefined)) {
      issues.push({
        code: 'custom',
        input: undefined,
        path: ['prices', value.quality],
      });
    }
  });

export function toTypedLine(line: LineDraft, format: Formatter): TypedLine {
  const hasOnePrice =
    line.unitPriceLow === line.unitPriceMid &&
    line.unitPriceMid === line.unitPriceHigh;

  function typedPrice(level: Quality): string {
    // One price for all levels shows once, so that changing it changes them all.
    const isShown = isPriced(line) && (!hasOnePrice || level === line.quality);
    return isShown
      ? format.forInput(
          format.convert.shownPrice(priceAt(line, level), line.unit),
        )
      : '';
  }

  return {
    label: line.label,
    description: line.description,
    quantity: format.forInput(
      format.convert.shownQuantity(line.quantity, line.unit),
    ),
    unit: line.unit,
    quality: line.quality,
    prices: perQuality(typedPrice),
    brands: perQuality(
      level =>
        (level === line.quality
          ? line.brand
          : qualityChange(line, level).brand) ?? '',
    ),
  };
}

/** A level left empty takes the price of its neighbour. */
function withAllLevels({
  economy,
  standard,
  premium,
}: CheckedLine['prices']): Partial<ThreePrices> {
  const middle = standard ?? economy ?? premium;
  return {
    unitPriceLow: economy ?? middle,
    unitPriceMid: middle,
    unitPriceHigh: premium ?? middle,
  };
}

function figureChanges(
  line: LineDraft,
  typed: TypedLine,
  format: Formatter,
): Partial<LineDraft> {
  const opening = toTypedLine(line, format);
  const checked = typedLineSchema.parse(typed);
  const hasSameUnit = typed.unit === opening.unit;

  // A figure whose text is untouched keeps its stored value, which the text may only approximate.
  const storedPrices = perQuality(level => {
    const shown = checked.prices[level];
    const isUntouched =
      hasSameUnit && typed.prices[level] === opening.prices[level];
    return (
      shown &&
      (isUntouched && isPriced(line)
        ? priceAt(line, level)
        : format.convert.storedPrice(shown, typed.unit))
    );
  });
  const prices = changedFields(line, withAllLevels(storedPrices));
  const hasNewPrices = Object.keys(prices).length > 0 || !hasSameUnit;
  const hasNewQuantity = typed.quantity !== opening.quantity || !hasSameUnit;

  return {
    ...(hasNewPrices && { ...prices, priceOrigin: { kind: 'typed' } }),
    ...(hasNewQuantity && {
      quantity: format.convert.storedQuantity(checked.quantity, typed.unit),
      unit: typed.unit,
      working: undefined,
    }),
  };
}

function wordingChanges(
  line: LineDraft,
  typed: TypedLine,
  format: Formatter,
): Partial<LineDraft> {
  const opening = toTypedLine(line, format);
  const checked = typedLineSchema.parse(typed);
  const hasNewBrands = QUALITIES.some(
    level => typed.brands[level] !== opening.brands[level],
  );
  const brands = Object.fromEntries(
    Object.entries(checked.brands).filter(([, name]) => name),
  );
  return changedFields(line, {
    label: checked.label,
    description: checked.description,
    quality: checked.quality,
    brand: checked.brands[checked.quality],
    ...(hasNewBrands && { brands }),
  });
}

/** What a valid form changes in the line that it opened with, in stored units. */
export function lineChanges(
  line: LineDraft,
  typed: TypedLine,
  format: Formatter,
): Partial<LineDraft> {
  return {
    ...wordingChanges(line, typed, format),
    ...figureChanges(line, typed, format),
  };
}
