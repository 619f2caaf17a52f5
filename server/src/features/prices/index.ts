export { loadPriceBook } from './loadPriceBook';
export { loadPricingContext } from './loadPricingContext';
export { addPriceRoutes } from './routes';
