import { groupBy, TYPICAL_AREAS_M2 } from '@aplomb/core';
import type { PrintedArea } from '../labels/areas';
import type { Label } from '../labels/findLabels';
import { roomTypeOf, strangeWords } from '../labels/roomWords';
import { CLOSE_UPS, readCloseUp } from './closeUps';
import type { Scan } from './Scan';

/** An area needs two readings if OCR is sure of one, four if not, and more if any disagree. */
const VOTES = { sure: 3, doubtful: 1, lead: 4 };
/** After this many readings of a name alone, its room has no printed area. */
const READINGS_OF_A_NAME = 3;
/** A lost decimal point makes a room ten or a hundred times too large. */
const MOST_TIMES_TYPICAL = 6;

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

function isSure({ areaLine }: Label): boolean {
  return !areaLine?.hasDoubtfulDigit;
}

function votesOf(readings: Label[]): number {
  return readings.reduce(
    (votes, reading) => votes + (isSure(reading) ? VOTES.sure : VOTES.doubtful),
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
  const isAgreed = votesOf(leader) - votesOf(rival) >= VOTES.lead;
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
      readings.push(reading);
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
