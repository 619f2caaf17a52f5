import type { ThreePrices } from '../estimate';
import { multiplyToCents } from '../money';
import type { MyPrice } from '../records';
import { findPlace } from './place/findPlace';
import type { Service } from './priceBook';
import type { Adjustment, PriceOrigin } from './priceOrigin';
import type { PricingContext } from './PricingContext';
import { siteAdjustments } from './siteAdjustments';

export interface ServicePrices extends ThreePrices {
  priceOrigin: PriceOrigin;
}

/** Two phones can each save a price for one service while offline. The later one stands. */
export function findMyPrice(
  serviceCode: string,
  myPrices: readonly MyPrice[],
): MyPrice | undefined {
  return myPrices
    .filter(price => price.serviceCode === serviceCode && !price.deletedAt)
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))[0];
}

/** The user's own prices as they saved them, or else the book's, adjusted to the place and site. */
export function priceService(
  service: Service,
  { book, myPrices, city, site }: PricingContext,
): ServicePrices {
  const myPrice = findMyPrice(service.code, myPrices);
  if (myPrice) {
    return {
      unitPriceLow: myPrice.unitPriceLow,
      unitPriceMid: myPrice.unitPriceMid,
      unitPriceHigh: myPrice.unitPriceHigh,
      priceOrigin: { kind: 'mine' },
    };
  }

  const place = findPlace(city);
  const regional: Adjustment[] =
    place && place.factor !== 1
      ? [{ kind: 'region', factor: place.factor }]
      : [];
  const adjustments = [...regional, ...siteAdjustments(service.trade, site)];
  const factors = adjustments.map(adjustment => adjustment.factor);
  return {
    unitPriceLow: multiplyToCents(service.unitPriceLow, ...factors),
    unitPriceMid: multiplyToCents(service.unitPriceMid, ...factors),
    unitPriceHigh: multiplyToCents(service.unitPriceHigh, ...factors),
    priceOrigin: {
      kind: 'book',
      bookDate: book.date,
      place: place?.name,
      adjustments,
    },
  };
}
