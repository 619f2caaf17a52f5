import type { Translated } from '../../vocabulary';
import type { QuantityRule } from '../priceBook';

export const WORK_SCOPES = ['refresh', 'renovate', 'gut'] as const;
export type WorkScope = (typeof WORK_SCOPES)[number];

export const WORK_SCOPE_NAMES: Record<WorkScope, Translated> = {
  refresh: { en: 'Refresh', fr: 'Rafraîchir' },
  renovate: { en: 'Renovate', fr: 'Rénover' },
  gut: { en: 'Gut', fr: 'Tout refaire' },
};

export interface TemplateEntry {
  code: string;
  isTicked: boolean;
  /** Replaces the book's rule, where the other work in the room changes it. */
  quantityRule?: QuantityRule;
}

export type RoomTemplate = Record<WorkScope, TemplateEntry[]>;

export function ticked(
  code: string,
  quantityRule?: QuantityRule,
): TemplateEntry {
  return { code, isTicked: true, quantityRule };
}

export function offered(
  code: string,
  quantityRule?: QuantityRule,
): TemplateEntry {
  return { code, isTicked: false, quantityRule };
}

export function wasteOf(m3PerM2OfFloor: number): TemplateEntry {
  return ticked('waste-removal', { measure: 'floor', factor: m3PerM2OfFloor });
}

export const PAINT = [ticked('paint-walls'), ticked('paint-ceiling')];

/** Surfaces that are only refreshed are sound enough to be patched. */
export const REPAINT = [
  ticked('wall-preparation', { measure: 'walls', factor: 0.3 }),
  ticked('ceiling-preparation', { measure: 'ceiling', factor: 0.3 }),
  ...PAINT,
];

export const SMOOTH_AND_PAINT = [
  ticked('wall-preparation'),
  ticked('ceiling-preparation'),
  ...PAINT,
];

export const RETILED_FLOOR = [
  ticked('remove-floor-tiles'),
  ticked('floor-levelling'),
  ticked('floor-tiling'),
];

export function woodFloor(share = 1): TemplateEntry[] {
  return [
    ticked('floor-underlay', { measure: 'floor', factor: share }),
    ticked('engineered-wood-floor', { measure: 'floor', factor: share }),
    ticked('skirting-board', { measure: 'skirting', factor: share }),
    ticked('paint-skirting', { measure: 'skirting', factor: share }),
  ];
}

export const NEW_PIPES = [ticked('water-supply-point'), ticked('waste-point')];

export const NEW_LIGHTING = [ticked('light-point'), ticked('light-switch')];
