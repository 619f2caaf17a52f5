export * from './grouping';
export * from './lines';
export * from './totals';
