import { groupBy, TYPICAL_AREAS_M2 } from '@aplomb/core';
import type { PrintedArea } from '../labels/areas';
import type { Label } from '../labels/findLabels';
import { roomTypeOf } from '../labels/roomWords';

type Reading = Pick<Label, 'area' | 'areaLine'>;

interface Ballot extends PrintedArea {
  votes: number;
}

/** A reading is doubtful if OCR hesitated over a digit. */
const VOTES = { sure: 3, doubtful: 1 };
/** The votes by which a figure must beat any other. A suspect one gets none from doubtful readings. */
const LEAD = { usual: 5, suspect: 12 };
/** One reading may take a speck for a comma or a ². */
const FEWEST_WITNESSES = 2;
/** In times the typical area of such a room. A wall can pass for a leading 1, and a lost comma multiplies by ten. */
const LARGEST = { unsuspected: 3, withoutComma: 6 };
const SMALL_BEDROOM_M2 = 7;

function toBallot({ area, areaLine }: Reading): Ballot[] {
  const votes = areaLine?.hasDoubtfulDigit ? VOTES.doubtful : VOTES.sure;
  return area ? [{ ...area, votes }] : [];
}

function votesOf(ballots: Ballot[]): number {
  return ballots.reduce((sum, { votes }) => sum + votes, 0);
}

/** Of readings with the same digits, the one to believe. OCR often loses a comma, and seldom adds one. */
function bestPunctuated(ballots: Ballot[]): Ballot | undefined {
  const withComma = ballots.filter(ballot => ballot.decimalPlaces > 0);
  const believed = withComma.length > 0 ? withComma : ballots;
  return [...groupBy(believed, ballot => ballot.areaM2).values()]
    .find(alike => alike.length >= FEWEST_WITNESSES)
    ?.find(ballot => ballot.isSurelyArea);
}

/** `Chambre 29 m²` may be `Chambre 2 9 m²`. */
function mayHoldRoomNumber({ before, areaM2 }: PrintedArea): boolean {
  const isUnnumbered = roomTypeOf(before) === 'bedroom' && !/\d/.test(before);
  return isUnnumbered && areaM2 > 10 && areaM2 % 10 >= SMALL_BEDROOM_M2;
}

/** The area of a label, if its readings agree on the digits, on the comma and on the unit. */
export function agreedArea(
  readings: Reading[],
  name: string,
): PrintedArea | undefined {
  const [leader = [], rival = []] = [
    ...groupBy(readings.flatMap(toBallot), ({ digits }) => digits).values(),
  ].sort((a, b) => votesOf(b) - votesOf(a));
  const area = bestPunctuated(leader);
  const squared = leader.filter(ballot => ballot.isSurelyArea);
  if (!area || squared.length < FEWEST_WITNESSES) {
    return undefined;
  }
  const size = area.areaM2 / TYPICAL_AREAS_M2[roomTypeOf(name) ?? 'other'];
  if (area.decimalPlaces === 0 && size > LARGEST.withoutComma) {
    return undefined;
  }
  const isSuspect = size > LARGEST.unsuspected || mayHoldRoomNumber(area);
  const backers = leader.filter(
    ({ votes }) => !isSuspect || votes === VOTES.sure,
  );
  const lead = votesOf(backers) - votesOf(rival);
  return lead >= (isSuspect ? LEAD.suspect : LEAD.usual) ? area : undefined;
}
