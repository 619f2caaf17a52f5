export { loadPriceBook } from './loadPriceBook';
export { addPriceRoutes } from './routes';
