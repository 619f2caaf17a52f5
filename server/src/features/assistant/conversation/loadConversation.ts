import { Formatter, type ChatRequest, type Project } from '@aplomb/core';
import type { ServerContext } from '../../../shared/ServerContext';
import { loadPricingContext } from '../../prices';
import { requireProject } from '../../records';
import { guessLanguage, readQuality } from '../text/readPreferences';
import type { Drafting } from '../work/draftJob';
import { loadWorkSoFar, type WorkSoFar } from '../work/loadWorkSoFar';
import { Thread } from './Thread';

/** All that is known before the model is asked. */
export interface Conversation extends Drafting {
  project: Project;
  thread: Thread;
  soFar: WorkSoFar;
  format: Formatter;
}

export async function loadConversation(
  context: ServerContext,
  ownerId: string,
  { projectId, messages, language, unitSystem }: ChatRequest,
): Promise<Conversation> {
  const stored = await requireProject(context.db, ownerId, projectId);
  const thread = new Thread(messages);
  const project = { ...stored, site: { ...stored.site, ...thread.site } };
  const texts = [thread.earlierText, thread.requestText];
  const [soFar, pricing] = await Promise.all([
    loadWorkSoFar(context.db, ownerId, projectId),
    loadPricingContext(
      context,
      ownerId,
      project,
      language ?? guessLanguage(texts.join(' ')),
    ),
  ]);
  const quality = texts.map(readQuality).findLast(Boolean) ?? 'standard';
  const format = new Formatter(pricing.language, unitSystem);
  return {
    project,
    format,
    thread,
    soFar,
    pricing,
    quality,
    source: thread.source,
  };
}
