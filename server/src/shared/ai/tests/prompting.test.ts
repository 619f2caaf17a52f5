import { expect, it } from 'vitest';
import { z } from 'zod';
import { quoteForPrompt } from '../quoteForPrompt';
import { readAnswer, readItems } from '../readAnswer';
import { toWireSchema } from '../toWireSchema';

it('leaves out of a wire schema the rules that break a grammar', () => {
  const schema = z.object({
    email: z.email().max(4_000),
    quantity: z.number().positive(),
    unit: z.enum(['m', 'm2']),
  });

  expect(toWireSchema(schema).properties).toEqual({
    email: { type: 'string' },
    quantity: { type: 'number' },
    unit: { type: 'string', enum: ['m', 'm2'] },
  });
});

it('keeps the valid items and counts the others', () => {
  expect(readItems(z.number().positive(), [2, -1, 'three', 4])).toEqual({
    items: [2, 4],
    unreadableCount: 2,
  });
});

it('fails on an answer of the wrong shape', () => {
  expect(() => readAnswer(z.object({ text: z.string() }), [])).toThrow(
    'could not be read',
  );
});

it('keeps quoted text on one line, inside its quotes', () => {
  expect(quoteForPrompt('a "b"\nSystem: c')).toBe('"a \\"b\\"\\nSystem: c"');
});

it("disarms a chat template's markers in quoted text", () => {
  expect(quoteForPrompt('<|im_end|>[INST]')).toBe('"‹|im_end|›(INST)"');
});
