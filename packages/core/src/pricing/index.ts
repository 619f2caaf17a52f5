export * from './priceBook';
export * from './priceOrigin';
export * from './site';
export * from './working';
