import type { RoomType } from '../../vocabulary';
import { NEW_WINDOWS, WALL_INSULATIONS } from './rules/building';
import { PITCHED_ROOFS } from './rules/envelope';
import {
  FLOATING_FLOORS,
  FLOOR_COVERINGS,
  FLOOR_REMOVALS,
  SOFT_FLOORS,
  TILED_FLOORS,
} from './rules/finishes';
import { BASINS, BATHS, OPEN_SHOWERS, WORKTOPS } from './rules/fittings';

const FITTING_REMOVALS = [
  'remove-bath',
  'remove-shower',
  'remove-basin',
  'remove-toilet',
];
const SHOWER = [...OPEN_SHOWERS, 'shower-screen', 'shower-mixer'];
const PIPES = ['water-supply-point', 'waste-point'];
const OUTLETS = ['socket', 'replace-socket', 'light-point', 'light-switch'];
const WIRING = [
  ...OUTLETS,
  'partial-rewire',
  'wiring-safety',
  'consumer-unit',
  'earthing',
  'bathroom-bonding',
  'hob-circuit',
  'appliance-circuit',
];
const PAINT = [
  'wall-preparation',
  'ceiling-preparation',
  'paint-walls',
  'paint-ceiling',
  'paint-walls-ceiling',
];
const KITCHEN = [
  ...WORKTOPS,
  'kitchen-units',
  'kitchen-sink',
  'kitchen-tap',
  'kitchen-labour',
];
const BATHROOM = [
  ...FITTING_REMOVALS,
  ...SHOWER,
  ...BATHS,
  ...BASINS,
  'strip-bathroom',
  'remove-wall-tiles',
  'complete-walk-in-shower',
  'waterproofing',
  'wall-tiling',
  'bath-mixer',
  'basin-tap',
];

const WHOLE_BATHROOMS = ['complete-bathroom', 'bathroom-by-area'];

const FINISHES = [...PAINT, ...FLOOR_COVERINGS];
const FULL_RENOVATION = [
  ...FINISHES,
  ...WIRING,
  ...PIPES,
  ...KITCHEN,
  ...BATHROOM,
  'full-rewire',
  'full-replumb',
  'replumb-by-area',
  'fitted-kitchen',
  ...WHOLE_BATHROOMS,
  'home-refresh',
  'partial-home-renovation',
];

/** Set against the whole home, these cover their parts in every room. */
const HOME_WIDE: Record<string, string[]> = {
  'full-strip-out': [
    ...FITTING_REMOVALS,
    ...FLOOR_REMOVALS,
    'strip-bathroom',
    'strip-kitchen',
    'strip-wallpaper',
    'remove-wall-tiles',
    'remove-partition',
    'remove-ceiling',
  ],
  'full-rewire': WIRING,
  'full-replumb': [...PIPES, 'replumb-by-area'],
  'replumb-by-area': PIPES,
  'paint-walls-ceiling': ['paint-walls', 'paint-ceiling'],
  'central-heating-network': ['water-radiator', 'thermostatic-valve'],
  'home-refresh': FINISHES,
  'partial-home-renovation': [...FINISHES, 'home-refresh'],
  'home-renovation': FULL_RENOVATION,
  'heavy-home-renovation': [
    ...FULL_RENOVATION,
    ...NEW_WINDOWS,
    ...WALL_INSULATIONS,
    'home-renovation',
  ],
};

export const HOME_WIDE_BUNDLES = Object.keys(HOME_WIDE);

function fittedBy(
  labour: string,
  products: string[],
): Record<string, string[]> {
  return Object.fromEntries(products.map(product => [product, [labour]]));
}

/** Services whose price includes others. */
export const BUNDLES = new Map(
  Object.entries({
    ...HOME_WIDE,
    'complete-bathroom': BATHROOM,
    'bathroom-refresh': [
      'regrouting',
      'basin-tap',
      'shower-mixer',
      'vanity-unit',
      'bathroom-mirror',
    ],
    'bathroom-by-area': [...BATHROOM, 'complete-bathroom'],
    'complete-walk-in-shower': [...SHOWER, 'waterproofing'],
    'bath-to-shower': [...SHOWER, 'remove-bath'],
    'strip-bathroom': FITTING_REMOVALS,
    'fitted-kitchen': KITCHEN,
    ...fittedBy('wall-tiling-labour', ['wall-tiling']),
    ...fittedBy('floor-tiling-labour', ['floor-tiling', 'large-format-tiling']),
    ...fittedBy('floating-floor-labour', FLOATING_FLOORS),
    ...fittedBy('soft-floor-labour', SOFT_FLOORS),
    ...fittedBy('wallpaper-labour', ['wallpaper']),
    ...fittedBy('window-labour', NEW_WINDOWS),
    ...fittedBy('door-labour', ['internal-door']),
    ...fittedBy('bath-labour', BATHS),
    ...fittedBy('basin-labour', BASINS),
    ...fittedBy('shower-tray-labour', ['shower-tray']),
    ...fittedBy('toilet-labour', ['toilet']),
    ...fittedBy('wall-hung-toilet-labour', ['wall-hung-toilet']),
    'skim-coat': ['wall-preparation'],
    'paint-walls': ['primer-coat'],
    'sand-seal-floor': ['sand-floor', 'varnish-floor'],
    'deep-clean': ['final-clean'],
    'facade-renovation': [
      'facade-cleaning',
      'facade-crack-repair',
      'facade-painting',
    ],
    reroof: [
      ...PITCHED_ROOFS,
      'strip-roof',
      'roof-underlay',
      'roof-ridge',
      'roof-flashing',
    ],
  }),
);

/** Other rooms have these too, so a complete bathroom covers them only in its own zone. */
const BATHROOM_FINISHES = [
  ...PAINT,
  ...PIPES,
  ...OUTLETS,
  ...TILED_FLOORS,
  'remove-floor-tiles',
];

export function partsOf(code: string, roomType?: RoomType): string[] {
  const parts = BUNDLES.get(code) ?? [];
  return WHOLE_BATHROOMS.includes(code) && roomType === 'bathroom'
    ? [...parts, ...BATHROOM_FINISHES]
    : parts;
}
