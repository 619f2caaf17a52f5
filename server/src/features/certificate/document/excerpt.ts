import { foldText } from '@aplomb/core';
import { drawAsJpeg } from '../../../shared/documents/Sheet';
import type { Excerpt } from '../Findings';
import type { Bundle } from './Bundle';
import { findLine } from './lines';
import { CERTIFICATE_NAME } from './names';
import { fromLayer, fromScan, type ReadPage } from './Page';

/** A self-hosted model's context is small. */
const MOST_PAGES = 4;
const MOST_CHARACTERS_A_PAGE = 5_000;
const IMAGE_SIDE_PIXELS = 1_280;

const ENERGY_PER_SURFACE =
  /kwh\W{0,3}(ep)?\W{0,3}(\/|per|par)\W{0,3}(m|square)/;
const SURFACE = /\d ?(m[2?*"]|square met)/;

/** A page in text may hold a picture, and what OCR saw of it comes first. */
function textOf({ page, lines, isScanned }: ReadPage): string {
  const inPictures = isScanned ? [] : page.textsSeen;
  return [...inPictures, ...lines.map(line => line.text)]
    .join('\n')
    .slice(0, MOST_CHARACTERS_A_PAGE);
}

async function findNamedPage(bundle: Bundle): Promise<number> {
  let firstNamed: number | undefined;
  for await (const [index, { layer }] of bundle.pages()) {
    if (findLine(layer, CERTIFICATE_NAME)) {
      firstNamed ??= index;
    }
    if (firstNamed !== undefined && findLine(layer, ENERGY_PER_SURFACE)) {
      // A bundle names the certificate in its contents, long before it starts.
      return index - firstNamed < MOST_PAGES ? firstNamed : index;
    }
  }
  return firstNamed ?? 0;
}

/** The pages most likely to hold a certificate whose layout we do not know. */
export async function findLikelyPages(bundle: Bundle): Promise<ReadPage[]> {
  const first = await findNamedPage(bundle);
  const likely: ReadPage[] = [];
  for await (const [index, page] of bundle.pages(first + MOST_PAGES)) {
    if (index >= first) {
      likely.push(page.hasLittleText ? await fromScan(page) : fromLayer(page));
    }
  }
  return likely;
}

/** A leaflet names certificates too, but gives no figure for a home. */
export function isLikeCertificate(pages: ReadPage[]): boolean {
  const text = foldText(pages.map(textOf).join(' '));
  return (
    ENERGY_PER_SURFACE.test(text) ||
    (CERTIFICATE_NAME.test(text) && SURFACE.test(text))
  );
}

export async function toExcerpt(pages: ReadPage[]): Promise<Excerpt> {
  const chosen = [...new Set(pages)].slice(0, MOST_PAGES);
  const images: Uint8Array[] = [];
  for (const { page } of chosen) {
    images.push(await drawAsJpeg(page.sheet, IMAGE_SIDE_PIXELS));
  }
  return { text: chosen.map(textOf).join('\n\n'), images };
}
