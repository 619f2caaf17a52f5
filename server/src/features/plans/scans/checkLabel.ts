import { groupBy, TYPICAL_AREAS_M2 } from '@aplomb/core';
import {
  heightOf,
  overlapOf,
  widthOf,
  withMargin,
  type Box,
} from '../../../shared/documents/Box';
import { longerSideOf } from '../../../shared/documents/Sheet';
import type { PrintedArea } from '../labels/areas';
import { findLabels, type Label } from '../labels/findLabels';
import { roomTypeOf, strangeWords } from '../labels/roomWords';
import { asOneLine } from './readRows';
import type { Scan } from './Scan';

/** OCR makes other mistakes at each size, so readings that agree are seldom wrong. */
const CLOSE_UPS = [
  { view: 'original', textPixels: 36, stretch: 1.25, isWide: true },
  { view: 'original', textPixels: 56, stretch: 1, isWide: false },
  { view: 'lettering', textPixels: 48, stretch: 1, isWide: true },
  { view: 'original', textPixels: 26, stretch: 1.5, isWide: true },
  { view: 'original', textPixels: 42, stretch: 1.1, isWide: false },
  { view: 'lettering', textPixels: 30, stretch: 1.4, isWide: false },
] as const;

/** An area needs two readings, of which OCR is sure of one, and more if any disagree. */
const VOTES = { sure: 3, doubtful: 1, lead: 4 };
/** After this many readings of a name alone, its room has no printed area. */
const READINGS_OF_A_NAME = 3;
/** A lost decimal point makes a room ten or a hundred times too large. */
const MOST_TIMES_TYPICAL = 6;

function sharedSurface(first: Box, second: Box): number {
  const shared = overlapOf(first, second);
  return Math.max(0, widthOf(shared)) * Math.max(0, heightOf(shared));
}

/** The label, with room for whichever of its name and area is still missing if `isWide`. */
function regionAround(
  { box, textHeight, name, area, isInTable }: Label,
  isWide: boolean,
): Box {
  const tight = withMargin(box, textHeight / 5);
  if (!isWide || isInTable || (name && area)) {
    return tight;
  }
  const wide = withMargin(box, textHeight * 2);
  return name ? { ...wide, top: tight.top } : { ...wide, bottom: tight.bottom };
}

async function readCloseUp(
  scan: Scan,
  label: Label,
  { view, textPixels, stretch, isWide }: (typeof CLOSE_UPS)[number],
): Promise<Label | undefined> {
  const { box, textHeight, isInTable } = label;
  const region = overlapOf(scan.box, regionAround(label, isWide));
  const sidePixels = (longerSideOf(region) * textPixels) / textHeight;
  const lines = await scan.readRegion(view, region, {
    layout: 'rows',
    stretch,
    sidePixels,
  });
  return findLabels(isInTable ? [asOneLine(lines, box)] : lines)
    .filter(found => sharedSurface(found.box, box) > 0)
    .sort((a, b) => sharedSurface(b.box, box) - sharedSurface(a.box, box))[0];
}

/** A speck can pass for a short word, so a name needs an area or a second reading to vouch for it. */
function agreedName(readings: Label[]): string | undefined {
  const whole = readings.filter(
    ({ name = '', area }) => area && roomTypeOf(name),
  );
  const names = (whole.length > 0 ? whole : readings)
    .flatMap(({ name }) => name ?? [])
    .sort((a, b) => b.length - a.length);
  const isKnownRoom =
    whole.length > 0 ||
    names.filter(name => strangeWords(name).length === 0).length > 1;
  return [...groupBy(names, name => name).values()]
    .filter(alike => isKnownRoom || alike.length > 1)
    .sort((a, b) => b.length - a.length)
    .flat()
    .sort((a, b) => strangeWords(a).length - strangeWords(b).length)[0];
}

function votesOf(readings: Label[]): number {
  return readings.reduce(
    (votes, { hasDoubtfulDigit }) =>
      votes + (hasDoubtfulDigit ? VOTES.doubtful : VOTES.sure),
    0,
  );
}

function agreedArea(readings: Label[], name = ''): PrintedArea | undefined {
  const largest =
    TYPICAL_AREAS_M2[roomTypeOf(name) ?? 'other'] * MOST_TIMES_TYPICAL;
  const plausible = readings.filter(
    ({ area }) => area && (area.hasDecimals || area.areaM2 <= largest),
  );
  const [leader = [], rival = []] = [
    ...groupBy(plausible, ({ area }) => area?.areaM2).values(),
  ].sort((a, b) => votesOf(b) - votesOf(a));
  const isAgreed =
    votesOf(leader) - votesOf(rival) >= VOTES.lead &&
    leader.some(reading => !reading.hasDoubtfulDigit);
  return isAgreed
    ? leader.find(({ area }) => area?.isSurelyArea)?.area
    : undefined;
}

/** Reads a label again from close up. It keeps an area only when the readings agree on it. */
export async function checkLabel(scan: Scan, label: Label): Promise<Label> {
  const readings = [label];
  const fullest = (): Label =>
    readings.find(({ name, area }) => name && area) ?? label;
  let checked = label;
  for (const closeUp of CLOSE_UPS) {
    const reading = await readCloseUp(scan, fullest(), closeUp);
    if (reading) {
      readings.push({
        ...reading,
        isInTable: label.isInTable,
        textHeight: label.textHeight,
      });
    }
    const name = agreedName(readings);
    checked = { ...fullest(), name, area: agreedArea(readings, name) };
    const hasNoArea =
      readings.length >= READINGS_OF_A_NAME &&
      !readings.some(({ area }) => area);
    if (name && (checked.area || hasNoArea)) {
      break;
    }
  }
  return checked;
}
