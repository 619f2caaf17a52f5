import { aLine, anOffer } from '../../../../test/support/builders';
import { compareOffers } from '../domain/compareOffers';
import { questionsToAsk } from '../domain/questionsToAsk';

const estimate = {
  zones: [],
  packages: [],
  lines: [
    aLine({
      label: 'Walk-in shower',
      trade: 'plumbing',
      unitPriceLow: 1100,
      unitPriceMid: 1600,
      unitPriceHigh: 2300,
    }),
    aLine({
      label: 'Wall tiling',
      trade: 'tiling',
      unitPriceLow: 1280,
      unitPriceMid: 1860,
      unitPriceHigh: 2930,
    }),
  ],
};

function compared(fields) {
  return compareOffers(
    [anOffer({ trades: ['plumbing', 'tiling'], ...fields })],
    estimate,
  )[0];
}

describe('comparing an offer', () => {
  it.each([
    [1279.99, 'below'],
    [1280, 'within'],
    [2930, 'within'],
    [2930.01, 'above'],
  ])('finds %d %s the economy-to-premium range', (tiling, verdict) => {
    expect(compared({ amounts: { tiling } }).parts[0].verdict).toBe(verdict);
  });

  it('values a trade that is left out at the estimate, before contingency', () => {
    expect(compared({ amounts: { tiling: 2000 } })).toMatchObject({
      gaps: ['plumbing'],
      quotedTotal: 2000,
      likeForLikeTotal: 3600,
    });
  });

  it('holds a lump sum against the range of all that it covers', () => {
    expect(compared({ lumpSum: 4000 }).parts).toMatchObject([
      { verdict: 'within', expected: { low: 2380, high: 5230 } },
    ]);
  });

  it('keeps work that the estimate lacks out of the like-for-like total', () => {
    const offer = compared({
      trades: ['tiling', 'roof'],
      amounts: { tiling: 2000, roof: 900 },
    });

    expect(offer).toMatchObject({ quotedTotal: 2900, likeForLikeTotal: 2000 });
  });

  it('does not miss a trade that no contractor was asked for', () => {
    expect(
      compared({ trades: ['tiling'], amounts: { tiling: 2000 } }).gaps,
    ).toEqual([]);
  });

  it('fills a trade that only another contractor was asked for', () => {
    const tiler = anOffer({ trades: ['tiling'], amounts: { tiling: 2000 } });
    const builder = anOffer({ trades: ['plumbing', 'tiling'], lumpSum: 3500 });

    expect(
      compareOffers([tiler, builder], estimate).map(({ offer }) => offer),
    ).toEqual([builder, tiler]);
  });
});

describe('questions to ask', () => {
  const fair = {
    date: '2027-01-05',
    amounts: { plumbing: 1500, tiling: 2000 },
  };
  const topics = fields =>
    questionsToAsk(compared({ ...fair, ...fields }), new Date(2027, 0, 7)).map(
      question => question.topic,
    );

  it('asks a fair, complete offer only for its papers', () => {
    expect(topics({})).toEqual(['insurance']);
  });

  it.each([
    ['notQuoted', { amounts: { tiling: 2000 } }],
    ['below', { amounts: { plumbing: 400, tiling: 2000 } }],
    ['above', { amounts: { plumbing: 4000, tiling: 2000 } }],
    ['lumpSum', { lumpSum: 4000 }],
    ['fullVat', { removedVatPercent: 20 }],
    ['expired', { date: '2026-09-01' }],
  ])('raises "%s"', (topic, fields) => {
    expect(topics(fields)).toEqual([topic, 'insurance']);
  });
});
