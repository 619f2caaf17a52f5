import { UNITS, type Language, type Translated } from '@aplomb/core';
import { quoteForPrompt } from '../../../shared/ai/quoteForPrompt';
import { toWireSchema } from '../../../shared/ai/toWireSchema';
import { unlistedWorkSchema, type UnlistedWork } from '../work/Job';
import type { AskModel } from './Prompt';

const ANSWER_TOKENS = 200;

/** There is no example, because a small model copies an example's prices. */
const RULES: Translated = {
  en: `You price building work in France. Answer with one line of JSON: label, description (a few words), quantity, unit (${UNITS.join(', ')}), and low, mid and high: three prices for one unit, supplied and fitted, in euros excluding VAT.`,
  fr: `Tu chiffres des travaux en France. Réponds par une ligne de JSON : label, description (quelques mots), quantity, unit (${UNITS.join(', ')}), et low, mid et high : trois prix pour une unité, fourniture et pose comprises, en euros HT.`,
};

/** The model's own prices, for work that is not in the book. Nothing if they are unreadable. */
export async function priceUnlistedWork(
  wish: string,
  language: Language,
  ask: AskModel,
): Promise<UnlistedWork | undefined> {
  const answer = await ask({
    messages: [
      { role: 'system', text: RULES[language] },
      { role: 'user', text: quoteForPrompt(wish) },
    ],
    schema: toWireSchema(unlistedWorkSchema),
    maxTokens: ANSWER_TOKENS,
  });
  const work = unlistedWorkSchema.safeParse(answer).data;
  // A small model takes the first unit on offer, and prices a whole sauna as 1 m².
  const isWholeJob = work?.quantity === 1 && work.unit === 'm2';
  return isWholeJob ? { ...work, unit: 'lump' } : work;
}
