import { parseTypedNumber } from '@aplomb/core';
import { z } from 'zod';

/** A field's text, read as a number and held to the record's own rule. Empty is undefined, not zero. */
export function numberField<Output>(
  rule: z.ZodType<Output>,
  unitName?: string,
): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text, context): unknown => {
      const typed = parseTypedNumber(text, unitName);
      if (typed.kind === 'ambiguous' || typed.kind === 'invalid') {
        context.issues.push({
          code: 'custom',
          input: text,
          params: { typedNumber: typed.kind },
        });
      }
      return typed.kind === 'number' ? typed.value : undefined;
    })
    .pipe(rule);
}

/** A field's text, which is undefined when it is blank. */
export function optionalTextField<Output>(
  rule: z.ZodType<Output>,
): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text): unknown => text.trim() || undefined)
    .pipe(rule);
}
