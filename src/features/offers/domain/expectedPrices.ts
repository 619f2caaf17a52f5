import {
  groupByTrade,
  lineTotal,
  sumAmounts,
  sumLines,
  type EstimateParts,
  type Trade,
} from '@aplomb/core';

/** What some work should cost, before contingency. */
export interface Expected {
  /** At the qualities that the user chose. */
  estimate: number;
  low: number;
  high: number;
  /** The label of its dearest line. */
  mainWork: string;
}

export function expectedByTrade(parts: EstimateParts): Map<Trade, Expected> {
  return new Map(
    groupByTrade(parts).map(({ trade, lines, subtotal }) => {
      const economy = sumLines(
        lines.map(line => ({ ...line, quality: 'economy' })),
      );
      const premium = sumLines(
        lines.map(line => ({ ...line, quality: 'premium' })),
      );
      const dearest = lines.reduce((a, b) =>
        lineTotal(b) > lineTotal(a) ? b : a,
      );
      // The range holds the estimate even when a line's prices are out of order.
      const figures = [economy, subtotal, premium];
      return [
        trade,
        {
          estimate: subtotal,
          low: Math.min(...figures),
          high: Math.max(...figures),
          mainWork: dearest.label,
        },
      ];
    }),
  );
}

export function expectedTogether(trades: Expected[]): Expected | undefined {
  const [dearest] = [...trades].sort((a, b) => b.estimate - a.estimate);
  return (
    dearest && {
      estimate: sumAmounts(trades.map(trade => trade.estimate)),
      low: sumAmounts(trades.map(trade => trade.low)),
      high: sumAmounts(trades.map(trade => trade.high)),
      mainWork: dearest.mainWork,
    }
  );
}
