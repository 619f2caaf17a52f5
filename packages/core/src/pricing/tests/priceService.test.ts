import { describe, expect, it } from 'vitest';
import { Formatter } from '../../format';
import { describePriceOrigin } from '../describePriceOrigin';
import { priceService } from '../priceService';
import type { PricingContext } from '../PricingContext';
import { aContext, aPriceOfMine, aService } from './builders';

const THIRD_FLOOR_WALK_UP = { floor: 3, hasLift: false };

const tilingPrices = (fields: Partial<PricingContext>) =>
  priceService(aService(), aContext(fields));

describe("the book's prices", () => {
  it('all follow the region', () => {
    expect(tilingPrices({ city: 'Paris' })).toMatchObject({
      unitPriceLow: 62.5,
      unitPriceMid: 125,
      unitPriceHigh: 187.5,
    });
  });

  it('rise by 2% a floor without a lift', () => {
    expect(tilingPrices({ site: THIRD_FLOOR_WALK_UP }).unitPriceMid).toBe(106);
  });

  it('rise by at most 10% without a lift', () => {
    expect(
      tilingPrices({ site: { floor: 7, hasLift: false } }).unitPriceMid,
    ).toBe(110);
  });

  it('stay as they are while nobody has said whether there is a lift', () => {
    expect(tilingPrices({ site: { floor: 3 } }).unitPriceMid).toBe(100);
  });

  it('stay as they are for a trade that the constraint does not affect', () => {
    const context = aContext({ site: { isOccupied: true } });

    expect(
      priceService(aService({ trade: 'roof' }), context).unitPriceMid,
    ).toBe(100);
  });

  it('compound their adjustments', () => {
    expect(
      tilingPrices({ city: 'Lyon', site: THIRD_FLOOR_WALK_UP }).unitPriceMid,
    ).toBe(114.48);
  });
});

describe('my price', () => {
  it('outranks the book, with no adjustment', () => {
    expect(tilingPrices({ city: 'Paris', myPrices: [aPriceOfMine()] })).toEqual(
      {
        unitPriceLow: 60,
        unitPriceMid: 70,
        unitPriceHigh: 80,
        priceOrigin: { kind: 'mine' },
      },
    );
  });

  it('gives way to the book once deleted', () => {
    const deleted = aPriceOfMine({ deletedAt: '2027-01-06T10:00:00.000Z' });

    expect(tilingPrices({ myPrices: [deleted] }).unitPriceMid).toBe(100);
  });

  it('is the later of two for the same service', () => {
    const later = aPriceOfMine({
      unitPriceMid: 75,
      updatedAt: '2027-01-06T10:00:00.000Z',
    });

    expect(
      tilingPrices({ myPrices: [aPriceOfMine(), later] }).unitPriceMid,
    ).toBe(75);
  });
});

describe('the origin', () => {
  const shown = (
    fields: Partial<PricingContext>,
    format = new Formatter('en'),
  ) =>
    describePriceOrigin(tilingPrices(fields).priceOrigin, format).replace(
      /\s/g,
      ' ',
    );

  it('shows each adjustment', () => {
    expect(shown({ city: 'Lyon', site: THIRD_FLOOR_WALK_UP })).toBe(
      'Price book, January 2027 · Lyon +8% · no lift +6%',
    );
  });

  it('says that an unknown place gets national prices', () => {
    expect(shown({ city: 'Atlantis' })).toBe(
      'Price book, January 2027 · national prices',
    );
  });

  it('names a known place that needs no adjustment', () => {
    expect(shown({ city: 'Dijon' })).toBe('Price book, January 2027 · Dijon');
  });

  it('reads in French', () => {
    expect(shown({ city: '23000' }, new Formatter('fr'))).toBe(
      'Base de prix, janvier 2027 · Creuse −7 %',
    );
  });

  it.each([
    ['mine', 'My price'],
    ['ai', 'AI suggestion, not from the price book'],
    ['typed', 'Typed'],
  ] as const)('of kind %s reads "%s"', (kind, text) => {
    expect(describePriceOrigin({ kind }, new Formatter('en'))).toBe(text);
  });
});
