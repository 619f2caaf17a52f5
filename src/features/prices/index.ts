export { LoadPricingContextUseCase } from './application/LoadPricingContextUseCase';
export { PRICE_BOOK } from './application/PriceBookRepository';
export { SaveMyPriceUseCase } from './application/SaveMyPriceUseCase';
export { PriceField } from './components/PriceField';
export { SaveAsMyPrice } from './components/SaveAsMyPrice';
export { searchBook } from './domain/searchBook';
export {
  perQuality,
  readPrices,
  toTypedPrices,
  typedPricesSchema,
  withAllLevels,
  type CheckedPrices,
  type TypedPrices,
} from './domain/typedPrices';
export { usePricing } from './hooks/usePricing';
export { CachedPriceBook } from './infrastructure/CachedPriceBook';
export { pricesStrings } from './locales/strings';
export { PricesScreen } from './screens/PricesScreen';
