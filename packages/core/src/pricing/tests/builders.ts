import type { MyPrice } from '../../records';
import type { Measure, Service } from '../priceBook';
import type { PricingContext } from '../PricingContext';

export function aService(fields: Partial<Service> = {}): Service {
  return {
    code: 'wall-tiling',
    trade: 'tiling',
    label: { en: 'Wall tiling', fr: 'Faïence murale' },
    description: { en: 'Glued and grouted.', fr: 'Collée et jointoyée.' },
    keywords: { en: ['tiles'], fr: ['carreaux'] },
    unit: 'm2',
    unitPriceLow: 50,
    unitPriceMid: 100,
    unitPriceHigh: 150,
    quantityRule: { measure: 'tiledWalls' },
    ...fields,
  };
}

export function measuredBy(measure: Measure): Service {
  return aService({ quantityRule: { measure } });
}

export function aBook(services: Service[] = []) {
  return { date: '2027-01-01', bt01: 133.3, services };
}

export function aContext(fields: Partial<PricingContext> = {}): PricingContext {
  return { book: aBook(), myPrices: [], language: 'en', ...fields };
}

export function aPriceOfMine(fields: Partial<MyPrice> = {}): MyPrice {
  return {
    type: 'myPrice',
    id: '00000000-0000-4000-8000-000000000001',
    updatedAt: '2027-01-05T10:00:00.000Z',
    serviceCode: 'wall-tiling',
    unitPriceLow: 60,
    unitPriceMid: 70,
    unitPriceHigh: 80,
    ...fields,
  };
}
