import { roundHalfUp, sumAmounts } from '../../../money';
import type { LineDraft } from '../../../records';
import type { RoomType, Translated } from '../../../vocabulary';
import type { QuantityRule } from '../../priceBook';
import type { TakeOff } from '../../takeOff/takeOff';

type MeasureRoom = (rule: QuantityRule) => TakeOff;

/** Work that goes with other work. Services are named by their codes in the book. */
export interface CompanionRule {
  when: string[];
  onlyIn?: RoomType;
  suggest: string;
  /** Other services that meet the same need. */
  unless?: string[];
  /** The quantity, from the lines that called for it. Failing that, the book's own rule is used. */
  quantity?: (
    causes: LineDraft[],
    measureRoom: MeasureRoom,
  ) => TakeOff | undefined;
  reason: Translated;
}

export function fromRelatedWork(
  quantity: number,
  isAssumed: boolean,
): TakeOff | undefined {
  if (quantity <= 0) {
    return undefined;
  }
  return {
    quantity,
    working: {
      basis: isAssumed ? 'assumed' : 'calculated',
      terms: [{ name: 'relatedWork', value: quantity }],
    },
  };
}

function hasAssumedSize(lines: LineDraft[]): boolean {
  return lines.some(line => line.working?.basis === 'assumed');
}

/** A line that the user turned into a lump sum no longer says how large it is. */
function quantitiesIn(unit: LineDraft['unit'], lines: LineDraft[]): number[] {
  return lines.filter(line => line.unit === unit).map(line => line.quantity);
}

export function sameArea(causes: LineDraft[]): TakeOff | undefined {
  return fromRelatedWork(
    sumAmounts(quantitiesIn('m2', causes)),
    hasAssumedSize(causes),
  );
}

export function sameCount(causes: LineDraft[]): TakeOff | undefined {
  return fromRelatedWork(
    sumAmounts(quantitiesIn('unit', causes)),
    hasAssumedSize(causes),
  );
}

/** For coats that go one over another, such as render and then paint. */
export function largestArea(causes: LineDraft[]): TakeOff | undefined {
  return fromRelatedWork(
    Math.max(0, ...quantitiesIn('m2', causes)),
    hasAssumedSize(causes),
  );
}

/** The room's skirting, in proportion to how much of its floor is new. */
export function skirtingAround(
  floors: LineDraft[],
  measureRoom: MeasureRoom,
): TakeOff {
  const newFloor = sumAmounts(quantitiesIn('m2', floors));
  const share = roundHalfUp(
    newFloor / measureRoom({ measure: 'floor' }).quantity,
    2,
  );
  const isPartial = share > 0 && share < 1;
  return measureRoom({ measure: 'skirting', factor: isPartial ? share : 1 });
}
