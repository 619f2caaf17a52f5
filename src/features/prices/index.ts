export { LoadPricingContextUseCase } from './application/LoadPricingContextUseCase';
export { PRICE_BOOK } from './application/PriceBookRepository';
export { usePricing } from './hooks/usePricing';
export { CachedPriceBook } from './infrastructure/CachedPriceBook';
export const pricesStrings = { en: { title: '' }, fr: { title: '' } };
export function PricesScreen(): null {
  return null;
}
