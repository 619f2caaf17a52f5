import { findLine, rowFrom } from '../document/lines';
import type { ReadPage } from '../document/Page';
import {
  ALONG_THE_ROW,
  readCaptioned,
  type Captioned,
} from '../document/readCaptioned';
import { NO_FINDINGS, type Findings } from '../Findings';
import { classOf } from '../rules/classes';
import { BEFORE_2021 } from '../rules/thresholds';
import { FRENCH_NUMBER, numberIn } from '../document/numbers';
import { SURFACE } from './totals';

/** Forms 6.1, 6.2 and 6.A are for homes. Shops and offices have the same captions and other thresholds. */
const FORM_FOR_A_HOME = /logement \(6\.[12a]/;

function figureAfter(caption: RegExp, unit: string): Captioned<number> {
  const pattern = new RegExp(
    `${caption.source}\\W+${FRENCH_NUMBER}\\W*${unit}`,
  );
  return {
    caption,
    reach: ALONG_THE_ROW,
    parse: (line, lines) => numberIn(rowFrom(line, lines), pattern),
  };
}

const ENERGY = figureAfter(
  /consommation (?:conventionnelle|reelle)/,
  'kwh.{0,6}/ ?m',
);
const EMISSIONS = figureAfter(/estimation des emissions/, 'kg.{0,10}/ ?m');

/** A French certificate from before July 2021. It shows each class only by an arrow's height, and has no heat loss. */
export async function readOlderDpe(pages: ReadPage[]): Promise<Findings> {
  const cover = pages.find(
    ({ lines }) =>
      findLine(lines, FORM_FOR_A_HOME) && findLine(lines, ENERGY.caption),
  );
  const kwh = cover && (await readCaptioned(cover, ENERGY)).agreed;
  if (!cover || !kwh) {
    return NO_FINDINGS;
  }
  const { agreed: co2 } = await readCaptioned(cover, EMISSIONS);
  return {
    ...NO_FINDINGS,
    label: classOf(kwh, BEFORE_2021.kwh),
    ghgClass: co2 === undefined ? undefined : classOf(co2, BEFORE_2021.co2),
    kwhPerM2Year: kwh,
    surfaceM2: (await readCaptioned(cover, SURFACE)).agreed,
  };
}
