import {
  listBidLots,
  TRADE_NAMES,
  TRADES,
  type BidLot,
  type EstimateParts,
  type Language,
  type LineItem,
  type Trade,
} from '@aplomb/core';
import type { ExportSource } from '../ExportSource';
import { joinWithDots } from '../text';
import { composeChapters } from './composeChapters';
import { composeHeading } from './composeHeading';
import { siteNotes } from './notes';
import { outlineByZone, type ChapterOutline } from './outline';
import type { BidReport } from './Report';

/** Our prices stop here, so that no layout can let one slip into a contractor's file. */
function withoutPrices(line: LineItem): LineItem {
  return {
    ...line,
    unitPriceLow: undefined,
    unitPriceMid: undefined,
    unitPriceHigh: undefined,
  };
}

/** A trade's work, room by room. A package is named only where its name adds something. */
function outlineLot(
  { trade, lines }: BidLot,
  parts: EstimateParts,
  language: Language,
): ChapterOutline {
  const name = TRADE_NAMES[trade][language];
  const zones = outlineByZone(
    { ...parts, lines: lines.map(withoutPrices) },
    language,
  );
  const sections = zones.flatMap(zone =>
    zone.sections
      .filter(section => section.lines.length > 0)
      .map(section => ({
        ...section,
        name: [name, zone.name].includes(section.name)
          ? zone.name
          : joinWithDots([zone.name, section.name]),
      })),
  );
  return { name, sections };
}

export function composeBid(source: ExportSource): BidReport {
  const { request, project, parts } = source;
  const trades: readonly Trade[] = request.trades ?? TRADES;
  const heading = composeHeading(source);
  const outline = listBidLots(parts)
    .filter(lot => trades.includes(lot.trade))
    .map(lot => outlineLot(lot, parts, request.language));
  return {
    ...heading,
    kind: 'bid',
    caveat: heading.words.bid.caveat,
    chapters: composeChapters(outline, heading),
    notes: [
      ...heading.words.bid.instructions,
      ...siteNotes(heading, project.site),
    ],
  };
}
