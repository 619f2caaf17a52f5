import { foldText, type BookSearch, type Language } from '@aplomb/core';
import { z } from 'zod';
import { quoteForPrompt } from '../../../shared/ai/quoteForPrompt';
import { toWireSchema } from '../../../shared/ai/toWireSchema';
import { instructions, type AskModel } from './Prompt';
import { shortlistServices } from './shortlistServices';

export const OTHER_WORK = 'other-work';
export const NOT_WORK = 'not-work';

const ANSWER_TOKENS = 40;

/** A rendering's furniture is part of its look, but not of the estimate. */
const FURNITURE =
  /^(?!.*(prote|built.in|fitted|sur mesure)).*\b(furniture|mobilier)\b/;

const CHOICE_INSTRUCTIONS = instructions(
  `Give the code of the service that the client wants, as compact JSON. If they want something else built, fitted or repaired, the code is ${OTHER_WORK}. If it is not building work, the code is ${NOT_WORK}.`,
  [
    [
      'swing-gate: Swing gate\ngate-motor: Motorise a gate\nClient: "make our gate automatic"',
      { code: 'gate-motor' },
    ],
    [
      'tree-felling: Abattage d’arbre\nClient: "cabane dans un arbre"',
      { code: OTHER_WORK },
    ],
    ['Client: "book a train"', { code: NOT_WORK }],
    [
      'cornice: Corniche ou moulure\nplastering: Enduit au plâtre\nClient: "de jolies moulures en plâtre"',
      { code: 'cornice' },
    ],
    ['Client: "pizza oven"', { code: OTHER_WORK }],
    [
      'internal-door: Bloc-porte intérieur\npocket-door: Porte à galandage\nClient: "poser un porte-vélos"',
      { code: OTHER_WORK },
    ],
  ],
);

/**
 * The book's code for a wish, or `OTHER_WORK` or `NOT_WORK`, or nothing if the answer is unreadable.
 * The model is asked only when the words are not simply a service's name.
 */
export async function chooseService(
  wish: string,
  language: Language,
  search: BookSearch,
  ask: AskModel,
): Promise<string | undefined> {
  if (FURNITURE.test(foldText(wish))) {
    return NOT_WORK;
  }
  const shortlist = shortlistServices(wish, search);
  if (shortlist[0]?.isExact) {
    return shortlist[0].service.code;
  }
  const services = shortlist.map(({ service }) => service);
  const schema = z.object({
    code: z.enum([...services.map(({ code }) => code), OTHER_WORK, NOT_WORK]),
  });
  const question = [
    ...services.map(({ code, label }) => `${code}: ${label[language]}`),
    `Client: ${quoteForPrompt(wish)}`,
  ];
  const answer = await ask({
    messages: [
      ...CHOICE_INSTRUCTIONS,
      { role: 'user', text: question.join('\n') },
    ],
    schema: toWireSchema(schema),
    maxTokens: ANSWER_TOKENS,
  });
  return schema.safeParse(answer).data?.code;
}
