import {
  groupByTrade,
  sumAmounts,
  type EstimateParts,
  type Trade,
} from '@aplomb/core';

const NAMED_TRADES = 4;

export interface TradeShare {
  trade: Trade;
  /** From 0 to 1. */
  share: number;
}

/** The largest trades' shares of the estimate, then all the rest as "other". */
export function tradeShares(parts: EstimateParts): TradeShare[] {
  const groups = groupByTrade(parts).sort((a, b) => b.subtotal - a.subtotal);
  const subtotal = sumAmounts(groups.map(group => group.subtotal));
  const named = groups
    .filter(group => group.trade !== 'other')
    .slice(0, NAMED_TRADES);
  const rest = sumAmounts([subtotal, ...named.map(group => -group.subtotal)]);
  return [...named, { trade: 'other' as const, subtotal: rest }]
    .filter(group => group.subtotal > 0)
    .map(group => ({ trade: group.trade, share: group.subtotal / subtotal }));
}
