import { withOcr } from '../../shared/documents/Ocr';
import { withPdf } from '../../shared/documents/withPdf';
import { ApiError } from '../../shared/http/ApiError';
import { Bundle } from './document/Bundle';
import {
  findLikelyPages,
  isLikeCertificate,
  toExcerpt,
} from './document/excerpt';
import type { ReadPage } from './document/Page';
import { findDpe, type Dpe } from './dpe/findDpe';
import { readHeatLoss } from './dpe/readHeatLoss';
import { readOlderDpe } from './dpe/readOlderDpe';
import { hasWorksTable, readPacks } from './dpe/readPacks';
import { readRating } from './dpe/readRating';
import type { DocumentReading, Findings } from './Findings';
import { notACertificate } from './refusals';

export interface DocumentTask {
  bytes: Uint8Array;
  /** When to stop OCR and return what is read, in milliseconds since 1970. */
  deadline: number;
}

type Reading = Omit<DocumentReading, 'pages'>;

function pagesWithGaps({ cover, body }: Dpe, findings: Findings): ReadPage[] {
  const { label, ghgClass, kwhPerM2Year, heatLoss, packs } = findings;
  return [
    ...([label, ghgClass, kwhPerM2Year].includes(undefined) ? [cover] : []),
    ...(packs.length === 0 ? body.filter(hasWorksTable) : []),
    ...(heatLoss.length === 0 ? body.slice(0, 2) : []),
  ];
}

async function readDpe(dpe: Dpe): Promise<Reading> {
  const findings = {
    ...(await readRating(dpe)),
    heatLoss: await readHeatLoss(dpe.body),
    packs: await readPacks(dpe.body),
  };
  const gaps = pagesWithGaps(dpe, findings);
  return gaps.length > 0
    ? { findings, unread: await toExcerpt(gaps) }
    : { findings };
}

async function readOtherLayout(bundle: Bundle): Promise<Reading> {
  const pages = await findLikelyPages(bundle);
  if (bundle.isOutOfTime) {
    throw new ApiError('timeout', 'No certificate was found in time.');
  }
  if (!isLikeCertificate(pages)) {
    throw notACertificate();
  }
  const findings = await readOlderDpe(pages);
  return { findings, unread: await toExcerpt(pages) };
}

/** The worker pool's task: all that our own code can read of a PDF. */
export default function readDocument({
  bytes,
  deadline,
}: DocumentTask): Promise<DocumentReading> {
  return withPdf(bytes, pages =>
    withOcr(async ocr => {
      const bundle = new Bundle(pages, ocr, deadline);
      const dpe = await findDpe(bundle);
      const reading = dpe ? await readDpe(dpe) : await readOtherLayout(bundle);
      return { pages: pages.length, ...reading };
    }),
  );
}
