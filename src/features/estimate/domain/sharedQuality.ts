import { isPriced, type LineItem, type Quality } from '@aplomb/core';

/** The quality that every priced line has, if they share one. */
export function sharedQuality(lines: LineItem[]): Quality | undefined {
  const pricedLines = lines.filter(isPriced);
  const quality = pricedLines[0]?.quality;
  return pricedLines.every(line => line.quality === quality)
    ? quality
    : undefined;
}
