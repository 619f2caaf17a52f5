import { isPriced } from '../../estimate';
import type { PricingContext } from '../PricingContext';
import { findDoubledWork } from './doubledWork';
import type { EstimateReview } from './findings';
import { findForgottenWork } from './forgottenWork';
import { findNeedlessTopUps, suggestTopUps } from './minimumCharges';
import { groupByRoom, type ReviewedParts } from './roomWork';

/** What an estimator would query: work that is missing, counted twice or not priced. */
export function reviewEstimate(
  parts: ReviewedParts,
  dismissedKeys: readonly string[],
  context: PricingContext,
): EstimateReview {
  const dismissed = new Set(dismissedKeys);
  const isWanted = ({ key }: { key: string }): boolean => !dismissed.has(key);
  const rooms = groupByRoom(parts);
  const lines = rooms.flatMap(room => room.lines);

  const forgotten = findForgottenWork(rooms, context).filter(isWanted);
  const unpriced = lines.filter(line => !isPriced(line));
  const unsettled = [...unpriced, ...forgotten.map(({ line }) => line)];
  const topUps = suggestTopUps(lines, unsettled, context).filter(isWanted);
  return {
    suggestions: [...forgotten, ...topUps],
    doubles: [
      ...findDoubledWork(rooms),
      ...findNeedlessTopUps(lines, context),
    ].filter(isWanted),
    unpricedLineIds: unpriced.map(line => line.id),
  };
}
