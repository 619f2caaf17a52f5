import { roundHalfUp } from '../money';
import type { Trade } from '../vocabulary';
import type { Adjustment } from './priceOrigin';
import type { Site } from './site';

const NO_LIFT_RATE_PER_FLOOR = 0.02;
const NO_LIFT_RATE_CAP = 0.1;

const CARRYING_TRADES: Trade[] = [
  'stripOut',
  'masonry',
  'windows',
  'insulation',
  'partitions',
  'joinery',
  'heating',
  'tiling',
  'sanitary',
  'kitchen',
  'floors',
];

/** They must clear, protect and hand back rooms every day. */
const DISRUPTIVE_TRADES: Trade[] = [
  'stripOut',
  'masonry',
  'partitions',
  'electrics',
  'plumbing',
  'tiling',
  'painting',
  'floors',
];

/** They work on walls and floors that are out of true, or chase through them. */
const FABRIC_TRADES: Trade[] = [...DISRUPTIVE_TRADES, 'joinery', 'windows'];

const OVERHEAD_TRADES: Trade[] = ['partitions', 'painting'];

function noLiftFactor({ floor = 0, hasLift }: Site): number {
  if (hasLift !== false) {
    return 1;
  }
  const rate = Math.min(floor * NO_LIFT_RATE_PER_FLOOR, NO_LIFT_RATE_CAP);
  return roundHalfUp(1 + rate, 2);
}

/** What the site adds to one trade's prices. What is not known adds nothing. */
export function siteAdjustments(trade: Trade, site: Site = {}): Adjustment[] {
  const adjustments: Adjustment[] = [];
  if (noLiftFactor(site) > 1 && CARRYING_TRADES.includes(trade)) {
    adjustments.push({ kind: 'noLift', factor: noLiftFactor(site) });
  }
  if (site.isOccupied && DISRUPTIVE_TRADES.includes(trade)) {
    adjustments.push({ kind: 'occupied', factor: 1.05 });
  }
  if (site.isOldBuilding && FABRIC_TRADES.includes(trade)) {
    adjustments.push({ kind: 'oldBuilding', factor: 1.08 });
  }
  if (site.hasHighCeilings && OVERHEAD_TRADES.includes(trade)) {
    adjustments.push({ kind: 'highCeilings', factor: 1.1 });
  }
  return adjustments;
}
