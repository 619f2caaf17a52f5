import type { Language } from '@aplomb/core';
import type { z } from 'zod';
import type { AiTask } from './AiClient';
import { readAnswer } from './readAnswer';
import { toWireSchema } from './toWireSchema';
import { ApiError } from '../http/ApiError';
import type { ServerContext } from '../ServerContext';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'French',
};

/** A document is read with or without a model, so a missing, failing or late one just gives no answer. */
export class OptionalModel {
  constructor(
    private readonly context: Pick<ServerContext, 'ai' | 'log'>,
    private readonly callerSignal: AbortSignal,
    private readonly deadline: number,
  ) {}

  async ask<Answer>(
    task: Omit<AiTask, 'schema' | 'signal'>,
    schema: z.ZodType<Answer>,
    patienceMs = Infinity,
  ): Promise<Answer | undefined> {
    const waitMs = Math.min(patienceMs, this.deadline - Date.now());
    if (waitMs <= 0) {
      return undefined;
    }
    const lateness = new AbortController();
    const timer = setTimeout(() => lateness.abort(), waitMs);
    try {
      const answer = await this.context.ai.answer({
        ...task,
        schema: toWireSchema(schema),
        signal: AbortSignal.any([this.callerSignal, lateness.signal]),
      });
      return readAnswer(schema, answer);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'ai_unavailable')) {
        this.context.log.warn({ err: error, task: task.name }, 'no answer');
      }
      return undefined;
    } finally {
      clearTimeout(timer);
    }
  }
}
