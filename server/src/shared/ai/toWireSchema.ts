import { z } from 'zod';

/** Model servers ignore these, or fail to build a grammar from them. */
const UNSUPPORTED_KEYWORDS = [
  'pattern',
  'format',
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'exclusiveMinimum',
  'exclusiveMaximum',
  'multipleOf',
  'default',
] as const;

/** The shape of a zod schema, without the rules that only our own validation can hold. */
export function toWireSchema(schema: z.ZodType): Record<string, unknown> {
  return z.toJSONSchema(schema, {
    override: ({ jsonSchema }) => {
      for (const keyword of UNSUPPORTED_KEYWORDS) {
        delete jsonSchema[keyword];
      }
    },
  });
}
