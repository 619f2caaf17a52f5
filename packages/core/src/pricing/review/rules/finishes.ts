import {
  largestArea,
  sameQuantity,
  skirtingAround,
  type CompanionRule,
} from './CompanionRule';

export const TILED_FLOORS = [
  'floor-tiling',
  'large-format-tiling',
  'cement-tile-floor',
  'terracotta-floor',
  'stone-floor',
  'marble-floor',
  'floor-tiling-labour',
  'pattern-tiling-labour',
];
export const FLOATING_FLOORS = ['laminate-floor', 'engineered-wood-floor'];
const BOARD_FLOORS = [
  ...FLOATING_FLOORS,
  'solid-wood-floor',
  'herringbone-floor',
  'cork-floor',
];
export const SOFT_FLOORS = [
  'vinyl-floor',
  'sheet-vinyl-floor',
  'linoleum-floor',
  'carpet',
  'natural-fibre-floor',
];
export const FLOOR_COVERINGS = [
  ...TILED_FLOORS,
  ...BOARD_FLOORS,
  ...SOFT_FLOORS,
  'polished-concrete',
  'resin-floor',
];

export const FLOOR_REMOVALS = [
  'remove-floor-tiles',
  'remove-floating-floor',
  'remove-soft-floor',
  'remove-wood-floor',
];

/** With any of these in the estimate, no old covering is left to lift. */
const BARE_FLOOR = [
  ...FLOOR_REMOVALS,
  'asbestos-floor-removal',
  'concrete-slab',
];

const NEW_WALL_FACES = [
  'internal-wall-insulation',
  'acoustic-wall-insulation',
  'wall-lining',
  'bonded-wall-lining',
  'plastering',
  'skim-coat',
];
const SMOOTH_WALLS = [...NEW_WALL_FACES, 'glass-fibre-lining'];

const OLD_FLOOR_REASON = {
  en: 'The old floor has to come up first, unless it is sound enough to lay over.',
  fr: 'L’ancien sol doit d’abord être déposé, sauf s’il est assez sain pour être recouvert.',
};

export const FINISH_RULES: CompanionRule[] = [
  {
    when: TILED_FLOORS,
    suggest: 'remove-floor-tiles',
    unless: BARE_FLOOR,
    quantity: sameQuantity,
    reason: OLD_FLOOR_REASON,
  },
  {
    when: [...BOARD_FLOORS, ...SOFT_FLOORS],
    suggest: 'remove-soft-floor',
    unless: BARE_FLOOR,
    quantity: sameQuantity,
    reason: OLD_FLOOR_REASON,
  },
  // Before levelling, which a screed makes needless.
  {
    when: [
      'wet-underfloor-heating',
      'electric-underfloor-heating',
      'under-screed-insulation',
    ],
    suggest: 'liquid-screed',
    unless: ['cement-screed', 'dry-screed'],
    quantity: largestArea,
    reason: {
      en: 'Heating or insulation laid on a floor needs a screed over it.',
      fr: 'Un plancher chauffant ou un isolant de sol doit recevoir une chape.',
    },
  },
  {
    when: FLOOR_COVERINGS,
    suggest: 'floor-levelling',
    unless: ['cement-screed', 'liquid-screed', 'dry-screed', 'subfloor-boards'],
    quantity: sameQuantity,
    reason: {
      en: 'A new floor needs a flat base, and an old one rarely is.',
      fr: 'Un sol neuf demande un support plan, ce qui est rare en rénovation.',
    },
  },
  {
    when: FLOATING_FLOORS,
    suggest: 'floor-underlay',
    quantity: sameQuantity,
    reason: {
      en: 'A floating floor is laid on an underlay, which its price leaves out.',
      fr: 'Un sol flottant se pose sur une sous-couche, non comprise dans son prix.',
    },
  },
  {
    when: BOARD_FLOORS,
    suggest: 'skirting-board',
    unless: ['skirting-labour', 'tile-skirting'],
    quantity: skirtingAround,
    reason: {
      en: 'Boards need a gap along the walls, which new skirting covers.',
      fr: 'Les lames demandent un jeu le long des murs, que couvrent des plinthes neuves.',
    },
  },
  {
    when: ['wall-tiling', 'wall-tiling-labour'],
    onlyIn: 'bathroom',
    suggest: 'remove-wall-tiles',
    unless: ['wall-lining', 'remove-plaster'],
    quantity: sameQuantity,
    reason: {
      en: 'The old wall tiles have to come off before new ones go on.',
      fr: 'L’ancienne faïence doit être déposée avant la pose de la nouvelle.',
    },
  },
  {
    when: [
      'paint-walls',
      'wallpaper',
      'wallpaper-labour',
      'decorative-plaster',
    ],
    suggest: 'wall-preparation',
    unless: SMOOTH_WALLS,
    quantity: largestArea,
    reason: {
      en: 'The finish is priced on sound walls. Old ones need filling and smoothing.',
      fr: 'La finition est chiffrée sur murs sains. Des murs anciens sont à reboucher et à lisser.',
    },
  },
  {
    when: ['paint-walls-ceiling', 'strip-wallpaper'],
    suggest: 'wall-preparation',
    unless: SMOOTH_WALLS,
    reason: {
      en: 'Old walls need filling and smoothing before they are painted.',
      fr: 'Des murs anciens sont à reboucher et à lisser avant peinture.',
    },
  },
  {
    when: ['paint-ceiling'],
    suggest: 'ceiling-preparation',
    unless: ['suspended-ceiling'],
    quantity: sameQuantity,
    reason: {
      en: 'The paint is priced on a sound ceiling. Cracks and flaking need mending first.',
      fr: 'La peinture est chiffrée sur plafond sain. Fissures et écailles sont à reprendre avant.',
    },
  },
  {
    when: NEW_WALL_FACES,
    suggest: 'paint-walls',
    unless: ['paint-walls-ceiling', 'primer-coat', 'wallpaper', 'wall-tiling'],
    quantity: largestArea,
    reason: {
      en: 'New board or plaster is left bare, ready to paint.',
      fr: 'Plaques et enduits neufs sont livrés bruts, prêts à peindre.',
    },
  },
];
