import { largestArea, sameArea, type CompanionRule } from './CompanionRule';

const FACADE_COATS = [
  'facade-render',
  'lime-render',
  'facade-painting',
  'facade-repointing',
];
export const PITCHED_ROOFS = ['tile-roof', 'plain-tile-roof', 'slate-roof'];
const METAL_ROOFS = ['zinc-roof', 'steel-roof'];
const BOILERS = [
  'gas-boiler',
  'oil-boiler',
  'pellet-boiler',
  'log-boiler',
  'electric-boiler',
];
const WET_HEAT_PUMPS = ['air-water-heat-pump', 'ground-source-heat-pump'];

const NEW_WINDOWS = [
  'pvc-window',
  'aluminium-window',
  'timber-window',
  'triple-glazed-window',
  'composite-window',
  'sliding-patio-door',
  'pvc-french-window',
  'aluminium-french-window',
  'timber-french-window',
];

/** These look at the whole project: one scaffold or ventilation system serves every room. */
export const BUILDING_RULES: CompanionRule[] = [
  {
    when: [
      'strip-bathroom',
      'strip-kitchen',
      'full-strip-out',
      'remove-partition',
      'bearing-wall-opening',
    ],
    suggest: 'site-setup',
    reason: {
      en: 'Rubble and materials go through the hall and shared areas, which need protecting.',
      fr: 'Gravats et matériaux passent par l’entrée et les parties communes, à protéger.',
    },
  },
  {
    when: [
      ...FACADE_COATS,
      'facade-renovation',
      'timber-cladding',
      'composite-cladding',
      'clad-wall-insulation',
      'facade-blasting',
      'external-wall-insulation',
    ],
    suggest: 'scaffolding',
    quantity: largestArea,
    reason: {
      en: 'Work on a facade is priced without its scaffolding.',
      fr: 'Les travaux de façade sont chiffrés sans échafaudage.',
    },
  },
  {
    when: [
      ...PITCHED_ROOFS,
      ...METAL_ROOFS,
      'roof-overhaul',
      'reroof',
      'sarking-insulation',
      'asbestos-roof-removal',
    ],
    suggest: 'scaffolding',
    reason: {
      en: 'Roofers need scaffolding and edge protection, which their prices leave out.',
      fr: 'La couverture demande un échafaudage et des garde-corps, non compris dans son prix.',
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
    quantity: sameArea,
    reason: {
      en: 'The new covering is priced on a bare roof.',
      fr: 'La nouvelle couverture est chiffrée sur un toit déjà découvert.',
    },
  },
  {
    when: PITCHED_ROOFS,
    suggest: 'roof-underlay',
    quantity: sameArea,
    reason: {
      en: 'An underlay can only be laid while the roof is stripped.',
      fr: 'L’écran de sous-toiture ne se pose que lorsque le toit est découvert.',
    },
  },
  {
    when: [...PITCHED_ROOFS, ...METAL_ROOFS, 'reroof'],
    suggest: 'zinc-gutter',
    unless: ['pvc-gutter', 'aluminium-gutter'],
    reason: {
      en: 'Gutters are usually renewed with the roof, while the scaffolding is up.',
      fr: 'Les gouttières se changent en général avec la toiture, tant que l’échafaudage est là.',
    },
  },
  {
    when: [
      ...NEW_WINDOWS,
      'external-wall-insulation',
      'clad-wall-insulation',
      'internal-wall-insulation',
    ],
    suggest: 'humidity-ventilation',
    unless: [
      'extract-ventilation',
      'heat-recovery-ventilation',
      'positive-input-ventilation',
    ],
    reason: {
      en: 'New windows or insulation make a home airtight. Without ventilation, damp follows.',
      fr: 'Fenêtres neuves ou isolation rendent le logement étanche. Sans ventilation, l’humidité s’installe.',
    },
  },
  {
    when: ['extract-ventilation', 'humidity-ventilation'],
    suggest: 'air-inlet',
    reason: {
      en: 'Extract ventilation needs fresh-air inlets in the living room and bedrooms.',
      fr: 'Une VMC simple flux demande des entrées d’air dans le séjour et les chambres.',
    },
  },
  {
    when: [...WET_HEAT_PUMPS, ...BOILERS],
    suggest: 'remove-boiler',
    reason: {
      en: 'The old boiler has to be drained and taken away.',
      fr: 'L’ancienne chaudière est à vidanger et à évacuer.',
    },
  },
  {
    when: [...WET_HEAT_PUMPS, ...BOILERS],
    suggest: 'heating-flush',
    unless: ['central-heating-network'],
    reason: {
      en: 'Sludge in old radiators would clog a new heat pump or boiler.',
      fr: 'Les boues des anciens radiateurs encrasseraient un générateur neuf.',
    },
  },
  {
    when: [...WET_HEAT_PUMPS, 'air-air-heat-pump', 'split-air-conditioner'],
    suggest: 'appliance-circuit',
    reason: {
      en: 'A heat pump needs an electrical circuit of its own.',
      fr: 'Une pompe à chaleur demande son propre circuit électrique.',
    },
  },
  {
    when: [
      'bearing-wall-opening',
      'bearing-wall-doorway',
      'stairwell-opening',
      'steel-beam',
    ],
    suggest: 'structural-study',
    reason: {
      en: 'An engineer must size the beam. In a block of flats, the co-owners must also agree.',
      fr: 'Un bureau d’études doit dimensionner la poutre. En copropriété, un vote est aussi requis.',
    },
  },
];
