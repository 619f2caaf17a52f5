import { CONTINGENCY_RATE, groupBy, type Site } from '@aplomb/core';
import {
  linesOf,
  type Chapter,
  type ReportHeading,
  type ReportLine,
} from './Report';

/** Past this, a count reads better than a list of numbers. */
const MOST_NAMED_LINES = 12;

function nameLines(
  lines: ReportLine[],
  { words, format }: ReportHeading,
): string {
  return lines.length > MOST_NAMED_LINES
    ? words.estimate.countedLines(format.number(lines.length))
    : words.estimate.namedLines(lines.map(line => line.reference));
}

function quantityNotes(lines: ReportLine[], heading: ReportHeading): string[] {
  const assumed = lines.filter(line => line.hasAssumedQuantity);
  return assumed.length > 0
    ? [heading.words.estimate.assumedQuantities(nameLines(assumed, heading))]
    : [];
}

function priceNotes(lines: ReportLine[], heading: ReportHeading): string[] {
  const byOrigin = groupBy(lines, line => line.price?.origin);
  return [...byOrigin].flatMap(([origin, itsLines]) =>
    origin
      ? heading.words.estimate.priceOrigin(origin, nameLines(itsLines, heading))
      : [],
  );
}

export function siteNotes({ words }: ReportHeading, site: Site = {}): string[] {
  const facts = [
    site.floor !== undefined && words.site.floor(site.floor),
    site.hasLift === true && words.site.lift,
    site.hasLift === false && words.site.noLift,
    site.isOccupied && words.site.occupied,
    site.isOldBuilding && words.site.oldBuilding,
    site.hasHighCeilings && words.site.highCeilings,
  ].filter(Boolean);
  return facts.length > 0 ? [words.site.sentence(facts.join(', '))] : [];
}

/** What an estimate's figures rest on. */
export function listAssumptions(
  heading: ReportHeading,
  chapters: Chapter[],
  site?: Site,
): string[] {
  const { format, words } = heading;
  const lines = linesOf(chapters);
  return [
    words.estimate.scope,
    words.estimate.margin(format.percent(CONTINGENCY_RATE)),
    ...siteNotes(heading, site),
    ...quantityNotes(lines, heading),
    ...priceNotes(lines, heading),
    ...(format.unitSystem === 'imperial' ? [words.estimate.converted] : []),
  ];
}
