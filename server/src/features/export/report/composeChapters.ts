import {
  describePriceOrigin,
  describeWorking,
  hasPricesOutOfOrder,
  isPriced,
  lineTotal,
  parseRichText,
  QUALITY_NAMES,
  sumLines,
  unitPrice,
  type LineItem,
  type Priced,
} from '@aplomb/core';
import { joinWithDots, onOneLine, tidyText } from '../text';
import type { ChapterOutline, SectionOutline } from './outline';
import type { Chapter, ReportHeading, ReportLine, Section } from './Report';

function subtotalOf(lines: LineItem[]): number | undefined {
  return lines.some(isPriced) ? sumLines(lines) : undefined;
}

function composePrice(
  line: Priced<LineItem>,
  { format, words }: ReportHeading,
): ReportLine['price'] {
  const origin =
    line.priceOrigin && describePriceOrigin(line.priceOrigin, format);
  return {
    perUnit: unitPrice(line),
    total: lineTotal(line),
    origin,
    caution: joinWithDots([
      line.priceOrigin?.kind === 'ai' ? origin : undefined,
      hasPricesOutOfOrder(line) ? words.estimate.toReview : undefined,
    ]),
  };
}

function hasAssumedQuantity({ working }: LineItem): boolean {
  return (
    working !== undefined &&
    (working.basis === 'assumed' ||
      [...working.terms, working.factor].some(term => term?.isAssumed))
  );
}

/** A figure that was simply given, or counted once, needs no explaining. */
function composeWorking(
  line: LineItem,
  { format }: ReportHeading,
): string | undefined {
  const { quantity, unit, working } = line;
  if (!working) {
    return undefined;
  }
  const isCalculated = working.terms.length > 1 || working.factor !== undefined;
  return isCalculated || hasAssumedQuantity(line)
    ? `${format.quantity(quantity, unit)} = ${describeWorking(working, format)}`
    : undefined;
}

function composeLine(
  line: LineItem,
  reference: string,
  heading: ReportHeading,
): ReportLine {
  const { format, words } = heading;
  const { quantity, unit, brand } = line;
  return {
    reference,
    label: onOneLine(line.label),
    description: tidyText(line.description),
    brand: brand && words.orEquivalent(onOneLine(brand)),
    quality: QUALITY_NAMES[line.quality][format.language],
    quantity,
    unit,
    working: composeWorking(line, heading),
    hasAssumedQuantity: hasAssumedQuantity(line),
    price: isPriced(line) ? composePrice(line, heading) : undefined,
  };
}

function composeSection(
  { name, description, isOutdated, lines }: SectionOutline,
  reference: string,
  heading: ReportHeading,
): Section {
  const marker = isOutdated ? `**${heading.words.outdated}**\n` : '';
  return {
    reference,
    name: onOneLine(name),
    description: parseRichText(marker + tidyText(description)),
    lines: lines.map((line, index) =>
      composeLine(line, `${reference}.${index + 1}`, heading),
    ),
    subtotal: subtotalOf(lines),
  };
}

/** Numbers an outline, and puts its lines into words. */
export function composeChapters(
  outline: ChapterOutline[],
  heading: ReportHeading,
): Chapter[] {
  return outline.map(({ name, sections }, chapterIndex) => {
    const reference = String(chapterIndex + 1);
    return {
      reference,
      name: onOneLine(name),
      sections: sections.map((section, index) =>
        composeSection(section, `${reference}.${index + 1}`, heading),
      ),
      subtotal: subtotalOf(sections.flatMap(section => section.lines)),
    };
  });
}
