import {
  sumAmounts,
  TRADES,
  type EstimateParts,
  type Offer,
  type Trade,
} from '@aplomb/core';
import {
  expectedByTrade,
  expectedTogether,
  type Expected,
} from './expectedPrices';

/** One price of an offer, or one that it lacks. A lump sum covers several trades. */
export type OfferPart = { trades: Trade[] } & (
  | {
      verdict: 'below' | 'within' | 'above';
      amount: number;
      expected: Expected;
    }
  | { verdict: 'notInEstimate'; amount: number; expected?: undefined }
  | {
      verdict: 'notQuoted' | 'notAsked';
      amount?: undefined;
      expected: Expected;
    }
);

export interface ComparedOffer {
  offer: Offer;
  parts: OfferPart[];
  quotedTotal: number;
  /** The compared trades that it has no price for. */
  gaps: Trade[];
  /** With the gaps valued at our estimate, and without the trades that the estimate does not have. */
  likeForLikeTotal: number;
}

function quotedPart(
  trades: Trade[],
  amount: number,
  expected: Expected | undefined,
): OfferPart {
  if (!expected) {
    return { trades, amount, verdict: 'notInEstimate' };
  }
  if (amount < expected.low) {
    return { trades, amount, expected, verdict: 'below' };
  }
  return {
    trades,
    amount,
    expected,
    verdict: amount > expected.high ? 'above' : 'within',
  };
}

function quotedParts(
  { trades, amounts, lumpSum }: Offer,
  compared: Map<Trade, Expected>,
): OfferPart[] {
  if (lumpSum !== undefined) {
    return [
      quotedPart(
        trades,
        lumpSum,
        expectedTogether(trades.flatMap(trade => compared.get(trade) ?? [])),
      ),
    ];
  }
  return TRADES.flatMap(trade => {
    const amount = amounts[trade];
    return amount === undefined
      ? []
      : [quotedPart([trade], amount, compared.get(trade))];
  });
}

function compareOffer(
  offer: Offer,
  compared: Map<Trade, Expected>,
): ComparedOffer {
  const quoted = quotedParts(offer, compared);
  const covered = quoted.flatMap(part => part.trades);
  const missing = [...compared]
    .filter(([trade]) => !covered.includes(trade))
    .map(([trade, expected]): OfferPart => ({
      trades: [trade],
      expected,
      verdict: offer.trades.includes(trade) ? 'notQuoted' : 'notAsked',
    }));
  const parts = [...quoted, ...missing];
  return {
    offer,
    parts,
    quotedTotal: sumAmounts(quoted.map(part => part.amount ?? 0)),
    gaps: missing.flatMap(part => part.trades),
    likeForLikeTotal: sumAmounts(
      parts.map(({ amount, expected }) =>
        expected ? (amount ?? expected.estimate) : 0,
      ),
    ),
  };
}

/** Cheapest first, all over the same work: the estimate's trades that any contractor was asked for. */
export function compareOffers(
  offers: Offer[],
  estimate: EstimateParts,
): ComparedOffer[] {
  const asked = new Set(offers.flatMap(offer => offer.trades));
  const compared = new Map(
    [...expectedByTrade(estimate)].filter(([trade]) => asked.has(trade)),
  );
  return offers
    .map(offer => compareOffer(offer, compared))
    .sort(
      (a, b) =>
        a.likeForLikeTotal - b.likeForLikeTotal ||
        a.quotedTotal - b.quotedTotal,
    );
}
