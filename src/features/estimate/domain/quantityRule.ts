import type { Formatter, Unit } from '@aplomb/core';
import { z } from 'zod';

/** Checks a quantity in the user's units, so that its error names a limit in those, and gives it in stored ones. */
export function quantityRule(
  storedLimit: number,
  unit: Unit,
  { convert }: Formatter,
): z.ZodType<number> {
  return z
    .number()
    .positive()
    .max(Math.floor(convert.shownQuantity(storedLimit, unit)))
    .transform(shown => convert.storedQuantity(shown, unit));
}
