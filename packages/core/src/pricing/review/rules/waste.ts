import { multiplyToCents, sumAmounts } from '../../../money';
import type { LineDraft } from '../../../records';
import type { TakeOff } from '../../takeOff/takeOff';
import { fromRelatedWork, type CompanionRule } from './CompanionRule';

/** Loose volume, for one of the service's own unit. */
const WASTE_M3 = new Map([
  ['strip-bathroom', 1.5],
  ['strip-kitchen', 2],
  ['masonry-demolition', 1.5],
  ['full-strip-out', 0.25],
  ['remove-floor-tiles', 0.03],
  ['remove-wall-tiles', 0.03],
  ['remove-floating-floor', 0.03],
  ['remove-soft-floor', 0.03],
  ['remove-wood-floor', 0.05],
  ['remove-partition', 0.12],
  ['remove-masonry-wall', 0.3],
  ['remove-ceiling', 0.05],
  ['remove-plaster', 0.03],
  ['break-up-slab', 0.2],
  ['strip-roof', 0.06],
  ['remove-bath', 0.7],
  ['remove-shower', 0.5],
  ['remove-toilet', 0.2],
  ['remove-basin', 0.2],
  ['remove-door', 0.15],
  ['remove-radiator', 0.1],
  ['remove-fireplace', 1.5],
]);

/** Waste is billed by the half cubic metre. */
function wasteVolume(causes: LineDraft[]): TakeOff | undefined {
  const volumes = causes.map(({ quantity, serviceCode = '' }) =>
    multiplyToCents(quantity, WASTE_M3.get(serviceCode) ?? 0),
  );
  return fromRelatedWork(Math.ceil(sumAmounts(volumes) * 2) / 2, true);
}

export const WASTE_RULE: CompanionRule = {
  when: [...WASTE_M3.keys()],
  suggest: 'waste-removal',
  unless: ['skip-hire', 'small-skip-hire', 'large-skip-hire'],
  quantity: wasteVolume,
  reason: {
    en: 'What is stripped out has to be carted away, and tips charge for it.',
    fr: 'Ce qui est déposé doit être évacué, et la déchetterie est payante.',
  },
};
