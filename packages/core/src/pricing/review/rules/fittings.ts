import { sameQuantity, type CompanionRule } from './CompanionRule';

export const BATHS = [
  'bath',
  'corner-bath',
  'freestanding-bath',
  'whirlpool-bath',
];
export const OPEN_SHOWERS = ['walk-in-shower', 'shower-tray'];
export const BASINS = ['basin', 'vanity-unit', 'double-vanity-unit'];
export const WORKTOPS = [
  'laminate-worktop',
  'wood-worktop',
  'quartz-worktop',
  'granite-worktop',
];

const OLD_FITTING_REASON = {
  en: 'The price of the new fitting does not include taking out the old one.',
  fr: 'Le prix du nouvel équipement ne comprend pas la dépose de l’ancien.',
};

const NO_TAP_REASON = {
  en: 'The fitting is priced without its tap.',
  fr: 'L’équipement est chiffré sans sa robinetterie.',
};

const WATERPROOFING_REASON = {
  en: 'Tiles and grout let water through, so a shower or bath needs a membrane behind them.',
  fr: 'Carrelage et joints laissent passer l’eau\u00a0: douche et baignoire demandent une étanchéité.',
};

export const FITTING_RULES: CompanionRule[] = [
  {
    when: [...OPEN_SHOWERS, 'complete-walk-in-shower', 'shower-cubicle'],
    suggest: 'remove-shower',
    unless: ['remove-bath'],
    quantity: sameQuantity,
    reason: OLD_FITTING_REASON,
  },
  {
    when: BATHS,
    suggest: 'remove-bath',
    unless: ['remove-shower'],
    quantity: sameQuantity,
    reason: OLD_FITTING_REASON,
  },
  {
    when: BASINS,
    suggest: 'remove-basin',
    quantity: sameQuantity,
    reason: OLD_FITTING_REASON,
  },
  {
    when: ['toilet', 'wall-hung-toilet', 'shower-toilet'],
    suggest: 'remove-toilet',
    quantity: sameQuantity,
    reason: OLD_FITTING_REASON,
  },
  {
    when: ['fitted-kitchen', 'kitchen-units', 'kitchen-labour'],
    suggest: 'strip-kitchen',
    reason: {
      en: 'The price of the new kitchen does not include taking out the old one.',
      fr: 'Le prix de la nouvelle cuisine ne comprend pas la dépose de l’ancienne.',
    },
  },
  {
    when: ['walk-in-shower'],
    suggest: 'waterproofing',
    reason: WATERPROOFING_REASON,
  },
  {
    when: ['wall-tiling', 'wall-tiling-labour', 'mosaic-tiling'],
    onlyIn: 'bathroom',
    suggest: 'waterproofing',
    reason: WATERPROOFING_REASON,
  },
  {
    when: OPEN_SHOWERS,
    suggest: 'shower-screen',
    quantity: sameQuantity,
    reason: {
      en: 'The shower is priced without its screen.',
      fr: 'La douche est chiffrée sans sa paroi.',
    },
  },
  {
    when: OPEN_SHOWERS,
    suggest: 'shower-mixer',
    quantity: sameQuantity,
    reason: NO_TAP_REASON,
  },
  {
    when: BATHS,
    suggest: 'bath-mixer',
    quantity: sameQuantity,
    reason: NO_TAP_REASON,
  },
  {
    when: BASINS,
    suggest: 'basin-tap',
    quantity: sameQuantity,
    reason: NO_TAP_REASON,
  },
  {
    when: ['kitchen-sink'],
    suggest: 'kitchen-tap',
    quantity: sameQuantity,
    reason: NO_TAP_REASON,
  },
  {
    when: ['kitchen-units'],
    suggest: 'laminate-worktop',
    unless: WORKTOPS,
    reason: {
      en: 'The units are priced without a worktop.',
      fr: 'Les meubles sont chiffrés sans plan de travail.',
    },
  },
];
