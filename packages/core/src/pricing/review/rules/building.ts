import type { CompanionRule } from './CompanionRule';

const BOILERS = [
  'gas-boiler',
  'oil-boiler',
  'pellet-boiler',
  'log-boiler',
  'electric-boiler',
];
const WET_HEAT_PUMPS = ['air-water-heat-pump', 'ground-source-heat-pump'];

export const NEW_WINDOWS = [
  'pvc-window',
  'aluminium-window',
  'timber-window',
  'triple-glazed-window',
  'composite-window',
  'sliding-patio-door',
  'pvc-french-window',
  'aluminium-french-window',
  'timber-french-window',
  'composite-french-window',
];

export const WALL_INSULATIONS = [
  'external-wall-insulation',
  'clad-wall-insulation',
  'internal-wall-insulation',
];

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
    when: [...NEW_WINDOWS, ...WALL_INSULATIONS],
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
