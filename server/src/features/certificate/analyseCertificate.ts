import {
  fixedSummary,
  type CertificateReply,
  type Language,
} from '@aplomb/core';
import { OptionalModel } from '../../shared/ai/OptionalModel';
import type { ServerContext } from '../../shared/ServerContext';
import type { DocumentReading } from './Findings';
import { askForReading } from './model/askForReading';
import { askForSummary } from './model/askForSummary';
import { fillGaps } from './model/fillGaps';
import type { DocumentTask } from './readDocument';
import { noLabel, notACertificate } from './refusals';
import { titlePack } from './wording/titlePack';

interface Analysis extends DocumentTask {
  language: Language;
  signal: AbortSignal;
}

const READ_DOCUMENT = new URL('./readDocument.ts', import.meta.url);
/** OCR checks the time between pages, so it is told to stop this much earlier. */
const SLOWEST_PAGE_MS = 7_000;

export async function analyseCertificate(
  context: Pick<ServerContext, 'workers' | 'ai' | 'log'>,
  { bytes, language, signal, deadline }: Analysis,
): Promise<CertificateReply> {
  const { pages, findings, unread } = await context.workers.run<
    DocumentTask,
    DocumentReading
  >(READ_DOCUMENT, { bytes, deadline: deadline - SLOWEST_PAGE_MS }, signal);

  const model = new OptionalModel(context, signal, deadline);
  const answer = unread && (await askForReading(model, unread));
  const { label, ghgClass, kwhPerM2Year, surfaceM2, ...lists } =
    unread && answer ? fillGaps(findings, answer, unread.text) : findings;
  if (!label) {
    throw answer?.kind === 'notACertificate' ? notACertificate() : noLabel();
  }

  const packs = lists.packs.map(pack => titlePack(pack, language));
  const titles = packs.flatMap(pack => pack.works.map(work => work.title));
  const facts = {
    label,
    ghgClass,
    kwhPerM2Year,
    surfaceM2,
    heatLoss: lists.heatLoss.toSorted((a, b) => b.percent - a.percent),
    recommendations: [...new Set(titles)],
  };
  const summary =
    (await askForSummary(model, facts, language)) ??
    fixedSummary(facts, language);
  return { ...facts, packs, summary, pages };
}
