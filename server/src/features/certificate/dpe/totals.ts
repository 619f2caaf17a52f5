import { LIMITS } from '@aplomb/core';
import { isCentredIn } from '../../../shared/documents/Box';
import { around, findLine, leftToRight, rowFrom } from '../document/lines';
import {
  ALONG_THE_ROW,
  readCaptioned,
  type Captioned,
  type Readings,
} from '../document/readCaptioned';
import type { Dpe } from './findDpe';
import { FRENCH_NUMBER, numberIn } from '../document/numbers';

/** For the whole home. */
export interface Totals {
  surfaces: Readings<number>;
  kwhPerYear?: number;
  co2PerYear?: number;
  /** From OCR, totals can confirm a figure but not stand in for it. */
  isScanned: boolean;
}

const SQUARE_METRES = new RegExp(`surface \\D{0,40}${FRENCH_NUMBER} ?m`);
const KILOGRAMS = new RegExp(`emet\\W*${FRENCH_NUMBER}\\W*kg`);
/** The same cell gives final energy too, in brackets. */
const PRIMARY_KWH = new RegExp(
  `(?:^|[|:] )${FRENCH_NUMBER}[ |]*kwh(?! ?e\\.?f)`,
);

export const SURFACE: Captioned<number> = {
  caption: /surface (habitable|de reference)/,
  reach: ALONG_THE_ROW,
  parse(caption, lines) {
    const surface = numberIn(rowFrom(caption, lines), SQUARE_METRES);
    return surface && surface <= LIMITS.surfaceM2 ? surface : undefined;
  },
};

const YEARLY_EMISSIONS: Captioned<number> = {
  caption: /\bemet\b/,
  reach: ALONG_THE_ROW,
  parse: (caption, lines) => numberIn(rowFrom(caption, lines), KILOGRAMS),
};

const YEARLY_ENERGY: Captioned<number> = {
  caption: /energie totale/,
  reach: { left: 1, top: 1, right: 24, bottom: 2 },
  parse(caption, lines) {
    const row = around(caption, this.reach);
    const cells = lines.filter(line => isCentredIn(line, row));
    return numberIn(leftToRight(cells), PRIMARY_KWH);
  },
};

export async function readTotals({ cover, body }: Dpe): Promise<Totals> {
  const usage = body.find(({ lines }) =>
    findLine(lines, YEARLY_ENERGY.caption),
  );
  return {
    surfaces: await readCaptioned(cover, SURFACE),
    kwhPerYear: usage && (await readCaptioned(usage, YEARLY_ENERGY)).agreed,
    co2PerYear: (await readCaptioned(cover, YEARLY_EMISSIONS)).agreed,
    isScanned: cover.isScanned || Boolean(usage?.isScanned),
  };
}
