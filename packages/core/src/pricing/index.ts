export * from './BookSearch';
export * from './describePriceOrigin';
export * from './describeWorking';
export * from './draftLine';
export * from './place/findPlace';
export * from './priceBook';
export * from './priceOrigin';
export * from './priceService';
export * from './PricingContext';
export { partsOf } from './review/bundles';
export * from './review/findings';
export { isMinimumCharge } from './review/minimumCharges';
export * from './review/reviewEstimate';
export type { ReviewedParts } from './review/roomWork';
export { FLOOR_COVERINGS, FLOOR_REMOVALS } from './review/rules/finishes';
export { BASINS, BATHS, OPEN_SHOWERS, WORKTOPS } from './review/rules/fittings';
export * from './ruleCodes';
export * from './site';
export { unitOfMeasure } from './takeOff/measures';
export { givenArea } from './takeOff/shape';
export * from './takeOff/takeOff';
export {
  draftRoom,
  templateServices,
  usualTrades,
  type TemplateLine,
  type TemplateService,
} from './templates/draftRoom';
export {
  WORK_SCOPE_NAMES,
  WORK_SCOPES,
  type WorkScope,
} from './templates/entries';
export * from './working';
