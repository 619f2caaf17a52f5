import type { Bundle } from '../document/Bundle';
import { findLine, type Line } from '../document/lines';
import { fromLayer, fromScan, type ReadPage } from '../document/Page';
import { spotEnergyScale } from './scales';

/** The pages of a French certificate, in the layout in use since July 2021. */
export interface Dpe {
  cover: ReadPage;
  /** The pages after the cover, as far as the recommended works. */
  body: ReadPage[];
  /** Everything after the cover, the technical annex included. */
  rest: Bundle;
}

/** Leaflets and a bundle's own summary use a few of these. Only a cover has many. */
const COVER_CAPTIONS = [
  /diagnostic de performance/,
  /valable jusqu/,
  /vous permet de savoir si/,
  /type de bien|annee de construction/,
  /surface (habitable|de reference)/,
  /performance energetique et climatique/,
  /dont emissions de gaz/,
  /(logement|batiment) emet/,
  /niveau de consommation energetique/,
  /couts annuels d.energie|couts sont estimes/,
  /informations diagnostiqueur/,
];
const FEWEST_COVER_CAPTIONS = 5;

const SECTION_TITLE =
  /schema des deperditions|montants et consommations|vue d.ensemble|recommandations d/;
const AFTER_THE_WORKS =
  /^\W*commentaires? ?:|performance (energetique )?apres travaux|^fiche technique d/;
const MOST_BODY_PAGES = 8;
/** How many pages get the slow treatment when nothing points to the certificate. */
const OPENING_PAGES = 4;

function isCover(lines: Line[]): boolean {
  const found = COVER_CAPTIONS.filter(caption => findLine(lines, caption));
  return found.length >= FEWEST_COVER_CAPTIONS;
}

async function withBody(cover: ReadPage, rest: Bundle): Promise<Dpe> {
  const body: ReadPage[] = [];
  for await (const [, page] of rest.pages(MOST_BODY_PAGES)) {
    const isScanned =
      (cover.isScanned || page.hasLittleText) &&
      !findLine(page.layer, SECTION_TITLE) &&
      !findLine(page.layer, AFTER_THE_WORKS);
    const read = isScanned ? await fromScan(page) : fromLayer(page);
    if (isCover(read.lines)) {
      break;
    }
    body.push(read);
    if (findLine(read.lines, AFTER_THE_WORKS)) {
      break;
    }
  }
  return { cover, body, rest };
}

async function findByText(bundle: Bundle): Promise<Dpe | undefined> {
  for await (const [index, page] of bundle.pages()) {
    if (isCover(page.layer)) {
      return withBody(fromLayer(page), bundle.from(index + 1));
    }
  }
  return undefined;
}

async function findByOcr(
  bundle: Bundle,
  pageCount: number,
): Promise<Dpe | undefined> {
  for await (const [index, page] of bundle.pages(pageCount)) {
    // A scanner's own text layer can be long and still be garbage.
    const read =
      page.hasLittleText || index === 0 ? await fromScan(page) : undefined;
    if (read && isCover(read.lines)) {
      return withBody(read, bundle.from(index + 1));
    }
  }
  return undefined;
}

async function findByScale(bundle: Bundle): Promise<Dpe | undefined> {
  for await (const [index, page] of bundle.pages()) {
    const isWorthDrawing = page.hasLittleText || index < OPENING_PAGES;
    if (!isWorthDrawing || bundle.isOutOfTime) {
      continue;
    }
    const turn = await spotEnergyScale(page.sheet);
    page.sheet.release();
    const dpe =
      turn === undefined
        ? undefined
        : await findByOcr(bundle.from(index, turn), 1);
    if (dpe) {
      return dpe;
    }
  }
  return undefined;
}

/** Finds the first certificate in a bundle, by the quickest means that works. */
export async function findDpe(bundle: Bundle): Promise<Dpe | undefined> {
  return (
    (await findByText(bundle)) ??
    (await findByScale(bundle)) ??
    (await findByOcr(bundle, OPENING_PAGES))
  );
}
