import { groupBy } from '../../../collections';
import { roundHalfUp, sumAmounts } from '../../../money';
import type { LineDraft } from '../../../records';
import type { RoomType, Translated } from '../../../vocabulary';
import type { QuantityRule } from '../../priceBook';
import type { TakeOff } from '../../takeOff/takeOff';

export type MeasureRoom = (rule: QuantityRule) => TakeOff;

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

function totalQuantity(lines: LineDraft[]): number {
  return sumAmounts(lines.map(line => line.quantity));
}

export function sameQuantity(causes: LineDraft[]): TakeOff | undefined {
  return fromRelatedWork(totalQuantity(causes), hasAssumedSize(causes));
}

/** For coats that go one over another, such as render and then paint. The lines of one coat add up. */
export function largestArea(causes: LineDraft[]): TakeOff | undefined {
  const coats = [...groupBy(causes, line => line.serviceCode).values()];
  return fromRelatedWork(
    Math.max(0, ...coats.map(totalQuantity)),
    hasAssumedSize(causes),
  );
}

/** The room's skirting, in proportion to how much of its floor is new. */
export function skirtingAround(
  floors: LineDraft[],
  measureRoom: MeasureRoom,
): TakeOff {
  const newFloor = totalQuantity(floors);
  const share = roundHalfUp(
    newFloor / measureRoom({ measure: 'floor' }).quantity,
    2,
  );
  const isPartial = share > 0 && share < 1;
  return measureRoom({ measure: 'skirting', factor: isPartial ? share : 1 });
}
