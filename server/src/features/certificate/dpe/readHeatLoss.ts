import { HEAT_LOSS_ELEMENTS, type HeatLoss } from '@aplomb/core';
import {
  boxAround,
  heightOf,
  widthOf,
  withMargin,
  type Box,
} from '../../../shared/documents/Box';
import type { OcrRequest } from '../../../shared/documents/Ocr';
import { findLine, type Line } from '../document/lines';
import type { ReadPage } from '../document/Page';
import { elementAbove, isShare, parseLossDiagram } from './lossDiagram';

const TITLE = /schema des deperditions/;
/** How far the diagram reaches from the start of its title, in widths of one of the title's characters. */
const DIAGRAM = { left: 2, right: 40, bottom: 36 };

/** Each way of looking misses some figure or caption that another finds. */
const LOOKS: OcrRequest[] = [
  { sidePixels: 900, layout: 'scattered', isBlackOnly: true },
  { sidePixels: 600, layout: 'scattered', isBlackOnly: true, stretch: 1.3 },
  { sidePixels: 1_200, layout: 'rows', isBlackOnly: true },
  { sidePixels: 750, layout: 'scattered' },
  { sidePixels: 1_300, layout: 'scattered', isSharpened: true },
  { sidePixels: 1_050, layout: 'rows', stretch: 1.3 },
  { sidePixels: 450, layout: 'scattered', isBlackOnly: true },
];

function underTitle(title: Line): Box {
  const character = widthOf(title) / title.text.length;
  return {
    left: title.left - character * DIAGRAM.left,
    top: title.bottom + character,
    right: title.left + character * DIAGRAM.right,
    bottom: title.bottom + character * DIAGRAM.bottom,
  };
}

/** OCR often misses the title, which is white on green, so a few captioned shares mark the place too. */
function locateDiagram(lines: Line[]): Box | undefined {
  const title = findLine(lines, TITLE);
  if (title) {
    return underTitle(title);
  }
  const shares = lines.filter(isShare);
  const captioned = shares.find(share => elementAbove(share, lines));
  if (!captioned) {
    return undefined;
  }
  const spread = shares.reduce<Box>(boxAround, captioned);
  return withMargin(spread, Math.max(widthOf(spread), heightOf(spread)) / 4);
}

async function recogniseDiagram(
  { page, lines }: ReadPage,
  region: Box,
): Promise<HeatLoss[]> {
  const readings = [...lines];
  let losses: HeatLoss[] = [];
  for (const look of LOOKS) {
    readings.push(...(await page.recognise({ ...look, region })));
    losses = parseLossDiagram(readings, 2);
    if (losses.length === HEAT_LOSS_ELEMENTS.length) {
      break;
    }
  }
  return losses;
}

export async function readHeatLoss(body: ReadPage[]): Promise<HeatLoss[]> {
  for (const read of body) {
    const region = locateDiagram(read.lines);
    if (region) {
      const inText = parseLossDiagram(read.page.layer, 1);
      return inText.length > 0 ? inText : recogniseDiagram(read, region);
    }
  }
  return [];
}
