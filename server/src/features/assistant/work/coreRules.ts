export { partsOf } from '../../../../../packages/core/src/pricing/review/bundles';
export {
  FLOOR_COVERINGS,
  FLOOR_REMOVALS,
} from '../../../../../packages/core/src/pricing/review/rules/finishes';
export {
  BASINS,
  BATHS,
  OPEN_SHOWERS,
  WORKTOPS,
} from '../../../../../packages/core/src/pricing/review/rules/fittings';
export { givenArea } from '../../../../../packages/core/src/pricing/takeOff/shape';
