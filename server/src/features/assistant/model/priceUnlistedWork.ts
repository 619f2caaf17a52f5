import { UNITS, type Language } from '@aplomb/core';
import { toWireSchema } from '../../../shared/ai/toWireSchema';
import { unlistedWorkSchema, type UnlistedWork } from '../work/Job';
import { inLanguage, instructions, type AskModel } from './Prompt';

const ANSWER_TOKENS = 200;

const PRICE_INSTRUCTIONS = instructions(
  `Price one piece of building work in France, as compact JSON. Give a label, a one-line description, a quantity, a unit (${UNITS.join(', ')}), and a low, a mid and a high price for one unit, supplied and fitted, in euros excluding VAT.`,
  [
    [
      'In French: "une cabane dans un arbre"',
      {
        label: 'Cabane dans un arbre',
        description: 'Plateforme, cabane en bois et échelle.',
        quantity: 1,
        unit: 'unit',
        low: 1500,
        mid: 3000,
        high: 6000,
      },
    ],
  ],
);

/** The model's own prices, for work that is not in the book. Nothing if they are unreadable. */
export async function priceUnlistedWork(
  wish: string,
  language: Language,
  ask: AskModel,
): Promise<UnlistedWork | undefined> {
  const text = inLanguage(language, wish);
  const answer = await ask({
    messages: [...PRICE_INSTRUCTIONS, { role: 'user', text }],
    schema: toWireSchema(unlistedWorkSchema),
    maxTokens: ANSWER_TOKENS,
  });
  return unlistedWorkSchema.safeParse(answer).data;
}
