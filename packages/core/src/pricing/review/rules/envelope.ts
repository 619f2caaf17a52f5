import type { LineDraft } from '../../../records';
import type { TakeOff } from '../../takeOff/takeOff';
import { assumed, known } from '../../takeOff/terms';
import { workOut, type Working } from '../../working';
import {
  largestArea,
  sameQuantity,
  type CompanionRule,
  type MeasureRoom,
} from './CompanionRule';

const FACADE_COATS = [
  'facade-render',
  'lime-render',
  'facade-painting',
  'facade-repointing',
];
export const PITCHED_ROOFS = ['tile-roof', 'plain-tile-roof', 'slate-roof'];
const METAL_ROOFS = ['zinc-roof', 'steel-roof'];
const FACADE_WORK = [
  ...FACADE_COATS,
  'facade-renovation',
  'timber-cladding',
  'composite-cladding',
  'clad-wall-insulation',
  'facade-blasting',
  'external-wall-insulation',
];
const ROOF_WORK = [
  ...PITCHED_ROOFS,
  ...METAL_ROOFS,
  'roof-overhaul',
  'reroof',
  'sarking-insulation',
  'asbestos-roof-removal',
];

/** Work on a wall is measured less its doors and windows. A scaffold is not. */
const FACADE_TO_NET_WALL = 1.1;

function scaffoldAlong(facadeWork: LineDraft[]): TakeOff | undefined {
  const netWall = largestArea(facadeWork);
  if (!netWall) {
    return undefined;
  }
  const working: Working = {
    basis: netWall.working.basis,
    terms: [known('relatedWork', netWall.quantity, 'm2')],
    factor: assumed('ratio', FACADE_TO_NET_WALL),
  };
  return { quantity: workOut(working), working };
}

/** A roof needs the whole house scaffolded, however little is done to its walls. */
function scaffoldFor(
  causes: LineDraft[],
  measureRoom: MeasureRoom,
): TakeOff | undefined {
  const facadeWork = causes.filter(line =>
    FACADE_WORK.includes(line.serviceCode ?? ''),
  );
  const hasRoofWork = facadeWork.length < causes.length;
  const forWalls = scaffoldAlong(facadeWork);
  const forRoof = measureRoom({ measure: 'facade' });
  return hasRoofWork && forRoof.quantity > (forWalls?.quantity ?? 0)
    ? forRoof
    : forWalls;
}

export const ENVELOPE_RULES: CompanionRule[] = [
  {
    when: [...FACADE_WORK, ...ROOF_WORK],
    suggest: 'scaffolding',
    quantity: scaffoldFor,
    reason: {
      en: 'Work on a facade or a roof is priced without its scaffolding.',
      fr: 'Les travaux de façade et de toiture sont chiffrés sans échafaudage.',
    },
  },
  {
    when: FACADE_COATS,
    suggest: 'facade-cleaning',
    unless: ['facade-blasting', 'remove-plaster'],
    quantity: largestArea,
    reason: {
      en: 'A new coat only holds on a clean wall.',
      fr: 'Un nouveau revêtement ne tient que sur un mur propre.',
    },
  },
  {
    when: [...PITCHED_ROOFS, ...METAL_ROOFS],
    suggest: 'strip-roof',
    unless: ['asbestos-roof-removal'],
    quantity: sameQuantity,
    reason: {
      en: 'The new covering is priced on a bare roof.',
      fr: 'La nouvelle couverture est chiffrée sur un toit déjà découvert.',
    },
  },
  {
    when: PITCHED_ROOFS,
    suggest: 'roof-underlay',
    quantity: sameQuantity,
    reason: {
      en: 'An underlay can only be laid while the roof is stripped.',
      fr: 'L’écran de sous-toiture ne se pose que lorsque le toit est découvert.',
    },
  },
  {
    when: [...PITCHED_ROOFS, ...METAL_ROOFS, 'reroof'],
    suggest: 'zinc-gutter',
    unless: ['pvc-gutter', 'aluminium-gutter', 'copper-gutter'],
    reason: {
      en: 'Gutters are usually renewed with the roof, while the scaffolding is up.',
      fr: 'Les gouttières se changent en général avec la toiture, tant que l’échafaudage est là.',
    },
  },
];
