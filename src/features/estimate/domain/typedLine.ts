import {
  isPriced,
  LIMITS,
  lineDraftSchema,
  QUALITIES,
  qualityChange,
  type Formatter,
  type LineDraft,
  type Quality,
  type Unit,
} from '@aplomb/core';
import { z } from 'zod';
import { changedFields } from '../../../shared/application/changedFields';
import {
  numberField,
  optionalTextField,
} from '../../../shared/ui/forms/fields';
import {
  perQuality,
  readPrices,
  toTypedPrices,
  typedPricesSchema,
  withAllLevels,
  type CheckedPrices,
  type TypedPrices,
} from '../../prices';
import { quantityRule } from './quantityRule';

/** A line as its form holds it: text, in the user's units. */
export interface TypedLine {
  label: string;
  description: string;
  quantity: string;
  unit: Unit;
  quality: Quality;
  prices: TypedPrices;
  brands: Record<Quality, string>;
}

/** The same once its numbers are read, in stored units. */
export interface CheckedLine extends Omit<
  TypedLine,
  'quantity' | 'prices' | 'brands'
> {
  quantity: number;
  prices: CheckedPrices;
  brands: Record<Quality, string | undefined>;
}

type LineSchema = z.ZodType<CheckedLine, TypedLine>;

/** The rules of a line that is measured in `unit`. */
export function typedLineSchema(unit: Unit, format: Formatter): LineSchema {
  const stored = lineDraftSchema.shape;
  return z.object({
    label: stored.label,
    description: stored.description.unwrap(),
    quantity: numberField(
      quantityRule(LIMITS.quantity, unit, format),
      format.unit(unit),
    ),
    unit: stored.unit,
    quality: stored.quality,
    prices: typedPricesSchema(unit, format),
    brands: z.object(perQuality(() => optionalTextField(stored.brand))),
  });
}

export function withPriceRequired(schema: LineSchema): LineSchema {
  return schema.check(({ value, issues }) => {
    if (!withAllLevels(value.prices)) {
      const path = ['prices', value.quality];
      issues.push({ code: 'custom', input: undefined, path });
    }
  });
}

export function toTypedLine(line: LineDraft, format: Formatter): TypedLine {
  const { label, description, quantity, unit, quality } = line;
  const prices = isPriced(line) ? line : undefined;
  return {
    label,
    description,
    quantity: format.forInput(format.convert.shownQuantity(quantity, unit)),
    unit,
    quality,
    prices: toTypedPrices(prices, quality, unit, format),
    brands: perQuality(
      level =>
        (level === quality ? line : qualityChange(line, level)).brand ?? '',
    ),
  };
}

function priceChanges(
  line: LineDraft,
  typed: TypedLine,
  format: Formatter,
): Partial<LineDraft> {
  const hasSameUnit = typed.unit === line.unit;
  const opening = hasSameUnit && isPriced(line) ? line : undefined;
  const prices = readPrices(typed.prices, opening, typed.unit, format);
  if (!prices) {
    return {};
  }
  const changes = changedFields(line, prices);
  return hasSameUnit && Object.keys(changes).length === 0
    ? {}
    : { ...changes, priceOrigin: { kind: 'typed' } };
}

/** What a valid form changes in the line that it opened with, in stored units. */
export function lineChanges(
  line: LineDraft,
  typed: TypedLine,
  { label, description, quantity, unit, quality, brands }: CheckedLine,
  format: Formatter,
): Partial<LineDraft> {
  const opening = toTypedLine(line, format);
  const hasNewBrands = QUALITIES.some(
    level => typed.brands[level] !== opening.brands[level],
  );
  const namedBrands = Object.entries(brands).filter(([, name]) => name);
  // An untouched quantity keeps its stored value, which the text may only approximate.
  const hasNewQuantity =
    typed.quantity !== opening.quantity || unit !== opening.unit;

  return {
    ...changedFields(line, {
      label,
      description,
      quality,
      brand: brands[quality],
      ...(hasNewBrands && { brands: Object.fromEntries(namedBrands) }),
    }),
    ...(hasNewQuantity && { quantity, unit, working: undefined }),
    ...priceChanges(line, typed, format),
  };
}
