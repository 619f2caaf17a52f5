import type { Language } from '@aplomb/core';
import type { AiMessage, AiTask } from '../../../shared/ai/AiClient';
import { LANGUAGE_NAMES } from '../../../shared/ai/OptionalModel';
import { quoteForPrompt } from '../../../shared/ai/quoteForPrompt';

export type Prompt = Pick<AiTask, 'messages' | 'schema' | 'maxTokens'>;
export type AskModel = (prompt: Prompt) => Promise<unknown>;

/** The start of a prompt. It is the same for every request, so that a model server computes it once. */
export function instructions(
  rules: string,
  examples: [question: string, answer: object][],
): AiMessage[] {
  return [
    { role: 'system', text: rules },
    ...examples.flatMap(([question, answer]): AiMessage[] => [
      { role: 'user', text: question },
      { role: 'assistant', text: JSON.stringify(answer) },
    ]),
  ];
}

export function inLanguage(language: Language, text: string): string {
  return `In ${LANGUAGE_NAMES[language]}: ${quoteForPrompt(text)}`;
}
