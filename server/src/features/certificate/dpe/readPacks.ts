import type { WorksPack } from '@aplomb/core';
import { centreOf, isCentredIn, type Box } from '../../../shared/documents/Box';
import { longerSideOf } from '../../../shared/documents/Sheet';
import { findLine, rowFrom, type Line } from '../document/lines';
import type { Page, ReadPage } from '../document/Page';
import { readCaptioned } from '../document/readCaptioned';
import type { PrintedPack, PrintedWork } from '../Findings';
import { isCostRange } from '../rules/checks';
import { FRENCH_NUMBER, toNumber } from '../document/numbers';
import { findWorkKind } from '../wording/workKinds';
import { isInstruction, parseWorks } from './worksTable';

const HEADINGS = [
  { priority: 'essential', caption: /^.{0,9}travaux essentiels/ },
  { priority: 'toConsider', caption: /^.{0,9}travaux a envisager/ },
] as const;
const TABLE_HEADER = /^\W*(lot$|performance recommandee)/;
const TABLE_ENDS = [/^\W*commentaires?\b/, ...HEADINGS.map(one => one.caption)];
const COST_RANGE = new RegExp(
  `estime[^\\d]{0,10}${FRENCH_NUMBER}[ €|]*(?:a|et|-)[ |]*${FRENCH_NUMBER}[ |]*€`,
);
const COST_REACH = { left: 0.5, top: 0.8, right: 24, bottom: 0.8 };
/** A table is read again more finely than its page was, as if the page had this many pixels. */
const FINE_PAGE_PIXELS = 3_800;

function parseCost(heading: Line, lines: Line[]): WorksPack['cost'] {
  const [min = 0, max = 0] =
    COST_RANGE.exec(rowFrom(heading, lines))?.slice(1).map(toNumber) ?? [];
  return isCostRange(min, max) ? { min, max, currency: 'EUR' } : undefined;
}

function tableFrom(top: number, { page, lines }: ReadPage): Box {
  const end = lines.find(
    line =>
      centreOf(line).y > top &&
      TABLE_ENDS.some(pattern => pattern.test(line.folded)),
  );
  const { box } = page.sheet;
  return { ...box, top, bottom: end?.top ?? box.bottom };
}

function countUnderstood(works: PrintedWork[]): number {
  const known = works.filter(work => findWorkKind(work.printed));
  const notes = works.filter(work => work.isForCoOwnership);
  return known.length + notes.length;
}

/** Either reading may garble a row, so the one that makes more sense is kept. */
async function recogniseWorks(
  page: Page,
  region: Box,
  firstReading: PrintedWork[],
): Promise<PrintedWork[]> {
  const share = longerSideOf(region) / longerSideOf(page.sheet.box);
  const sidePixels = FINE_PAGE_PIXELS * share;
  const finer = parseWorks(
    await page.recognise({ region, sidePixels, layout: 'rows' }),
  );
  const works =
    countUnderstood(finer) > countUnderstood(firstReading)
      ? finer
      : firstReading;
  return works.filter(
    ({ printed }) => isInstruction(printed) || findWorkKind(printed),
  );
}

async function readWorks(top: number, read: ReadPage): Promise<PrintedWork[]> {
  const region = tableFrom(top, read);
  const works = parseWorks(
    read.lines.filter(line => isCentredIn(line, region)),
  );
  return read.isScanned ? recogniseWorks(read.page, region, works) : works;
}

export function hasWorksTable({ lines }: ReadPage): boolean {
  return [TABLE_HEADER, ...TABLE_ENDS].some(pattern =>
    findLine(lines, pattern),
  );
}

/** The two packs of recommended works. Advice on use and upkeep is not work, and a new build has none. */
export async function readPacks(body: ReadPage[]): Promise<PrintedPack[]> {
  const packs: PrintedPack[] = [];
  for (const read of body) {
    const unfinished = packs.at(-1);
    if (unfinished && hasWorksTable(read)) {
      unfinished.works.push(...(await readWorks(0, read)));
    }
    for (const { priority, caption } of HEADINGS) {
      const heading = findLine(read.lines, caption);
      if (heading) {
        const field = { caption, reach: COST_REACH, parse: parseCost };
        const { agreed: cost } = await readCaptioned(read, field);
        packs.push({
          priority,
          cost,
          works: await readWorks(heading.bottom, read),
        });
      }
    }
  }
  return packs.filter(pack => pack.works.length > 0);
}
