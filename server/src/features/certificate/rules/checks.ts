import type { HeatLoss } from '@aplomb/core';

/** Six shares, each rounded to a whole number, can miss 100 by this much. */
const ROUNDING_POINTS = 3;

/** The figure is rounded down, and the surface that it was divided by is rounded too. */
const TOTAL_TOLERANCE = { units: 1, ratio: 0.005 };

/** A wider range is a digit lost or gained in reading. */
const WIDEST_COST_RATIO = 5;

export function isWholeHeatLoss(losses: HeatLoss[]): boolean {
  const total = losses.reduce((sum, { percent }) => sum + percent, 0);
  const elements = new Set(losses.map(({ element }) => element));
  return (
    elements.size === losses.length &&
    losses.every(({ percent }) => percent >= 0 && percent <= 100) &&
    Math.abs(total - 100) <= ROUNDING_POINTS
  );
}

/** The figure per m² that a yearly total gives, rounded down as certificates do. */
export function perSquareMetre(
  total?: number,
  surfaceM2?: number,
): number | undefined {
  return total !== undefined && surfaceM2
    ? Math.floor(total / surfaceM2)
    : undefined;
}

export function isCloseTo(figure: number, fromTotal: number): boolean {
  const tolerance = TOTAL_TOLERANCE.units + fromTotal * TOTAL_TOLERANCE.ratio;
  return Math.abs(figure - fromTotal) <= tolerance;
}

export function isCostRange(min: number, max: number): boolean {
  return min > 0 && min <= max && max <= min * WIDEST_COST_RATIO;
}
