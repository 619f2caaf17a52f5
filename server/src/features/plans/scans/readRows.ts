import sharp from 'sharp';
import {
  centreOf,
  heightOf,
  overlapOf,
  type Box,
} from '../../../shared/documents/Box';
import type { Ocr } from '../../../shared/documents/Ocr';
import {
  longerSideOf,
  openPicture,
  type Pixels,
  type Sheet,
} from '../../../shared/documents/Sheet';
import type { TextLine } from '../../../shared/documents/TextLine';
import { mendText } from './mendText';

const ROW_PIXELS = 42;
const PITCH_PIXELS = 64;
/** These are in heights of the letters. The side margin takes in a trailing ². */
const MARGIN = { side: 0.7, above: 0.22 };

function withMargins(row: Box): Box {
  const height = heightOf(row);
  return {
    left: row.left - height * MARGIN.side,
    right: row.right + height * MARGIN.side,
    top: row.top - height * MARGIN.above,
    bottom: row.bottom + height * MARGIN.above,
  };
}

/** OCR splits a page into ink and paper at one level, so each row is brought to full black. */
async function drawStrip(sheet: Sheet, region: Box): Promise<Pixels> {
  const strip = await sheet.draw(
    region,
    (longerSideOf(region) * ROW_PIXELS) / heightOf(region),
  );
  const darkest = Buffer.from(strip.data).reduce((a, b) => Math.min(a, b));
  const gain = 255 / Math.max(1, 255 - darkest);
  return { ...strip, data: strip.data.map(tone => 255 - (255 - tone) * gain) };
}

/** The regions one under the other, all at one size. */
async function setAsPage(sheet: Sheet, regions: Box[]): Promise<Sheet> {
  const strips = await Promise.all(
    regions.map(region => drawStrip(sheet, region)),
  );
  const page = sharp({
    create: {
      width: Math.max(...strips.map(strip => strip.width)) + 2 * ROW_PIXELS,
      height: strips.length * PITCH_PIXELS,
      channels: 3,
      background: 'white',
    },
  }).composite(
    strips.map(({ data, width, height }, place) => ({
      input: Buffer.from(data),
      raw: { width, height, channels: 4 },
      left: ROW_PIXELS,
      top: place * PITCH_PIXELS + (PITCH_PIXELS - ROW_PIXELS) / 2,
    })),
  );
  return openPicture(await page.png({ compressionLevel: 0 }).toBuffer());
}

/** The parts of one row as a single line that stands at `box`. */
export function asOneLine(parts: TextLine[], box: Box): TextLine {
  return {
    ...box,
    text: mendText(
      parts
        .toSorted((a, b) => a.left - b.left)
        .map(part => part.text)
        .join(' '),
    ),
    hasDoubtfulDigit: parts.some(part => part.hasDoubtfulDigit),
  };
}

/** OCR misses small text that is scattered over a drawing, and reads it well once it is set as a page. */
export async function readRows(
  sheet: Sheet,
  rows: Box[],
  ocr: Ocr,
): Promise<TextLine[]> {
  const regions = rows.map(row => overlapOf(sheet.box, withMargins(row)));
  const page = await setAsPage(sheet, regions);
  const lines = await ocr.read(page, {
    layout: 'rows',
    isDarkOnLight: true,
    sidePixels: longerSideOf(page.box),
  });
  return regions
    .map((region, place) =>
      asOneLine(
        lines.filter(
          line => Math.floor(centreOf(line).y / PITCH_PIXELS) === place,
        ),
        region,
      ),
    )
    .filter(({ text }) => /[\p{L}\d].*[\p{L}\d]/u.test(text));
}
