import { TRADE_NAMES, type Trade } from '@aplomb/core';
import { useFormatter } from '../../../shared/ui';

/** "Tiling, Plumbing", in the user's language. */
export function useTradeNames(): (...trades: Trade[]) => string {
  const { language } = useFormatter();
  return (...trades) =>
    trades.map(trade => TRADE_NAMES[trade][language]).join(', ');
}
