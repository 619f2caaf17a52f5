import type { Language } from '@aplomb/core';
import { z } from 'zod';
import { toWireSchema } from '../../../shared/ai/toWireSchema';
import { inLanguage, instructions, type AskModel } from './Prompt';

const ANSWER_TOKENS = 250;

/** Prices come only on lines, which say where they are from. */
const PRICE = /[€$£]|\beur(os?)?\b/i;

const answerSchema = z.object({ advice: z.string().trim().nullable() });

const ADVICE_INSTRUCTIONS = instructions(
  'If the question is about building or renovation, answer it in two sentences with no prices, as compact JSON. For any other subject, the advice is null.',
  [
    [inLanguage('fr', 'quel train prendre pour Lille ?'), { advice: null }],
    [
      inLanguage('en', 'matt or satin paint?'),
      {
        advice:
          'Matt hides flaws, so it suits ceilings. Satin can be washed, so it suits kitchens and halls.',
      },
    ],
    [inLanguage('en', 'what should I plan for my birthday?'), { advice: null }],
    [
      inLanguage('fr', 'à quoi sert une sous-couche ?'),
      {
        advice:
          'Elle bloque le fond et fait accrocher la peinture. Elle est indispensable sur du plâtre neuf.',
      },
    ],
  ],
);

/** The model's own answer to a question that asks for no work. Nothing if it is not about renovation. */
export async function adviseOn(
  question: string,
  language: Language,
  ask: AskModel,
): Promise<string | undefined> {
  const answer = await ask({
    messages: [
      ...ADVICE_INSTRUCTIONS,
      { role: 'user', text: inLanguage(language, question) },
    ],
    schema: toWireSchema(answerSchema),
    maxTokens: ANSWER_TOKENS,
  });
  const advice = answerSchema.safeParse(answer).data?.advice;
  return advice && !PRICE.test(advice) ? advice : undefined;
}
