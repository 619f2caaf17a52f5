import Big from 'big.js';
import { z } from 'zod';
import { unitSchema } from '../vocabulary';

const termNameSchema = z.enum([
  'length',
  'width',
  'height',
  'perimeter',
  'roomPerimeters',
  'outerWall',
  'storeys',
  'floor',
  'ceiling',
  'footprint',
  'slope',
  'eaves',
  'door',
  'doors',
  'window',
  'windows',
  'showerWalls',
  'bathrooms',
  'kitchenRun',
  'basin',
  'doorCount',
  'windowCount',
  'sockets',
  'lights',
  'radiators',
  'waterPoints',
  'ratio',
  'relatedWork',
  'typical',
  'once',
]);
export type TermName = z.infer<typeof termNameSchema>;

const termSchema = z.object({
  operator: z.enum(['times', 'plus', 'minus']).optional(),
  value: z.number(),
  unit: unitSchema.optional(),
  /** Set on a rate, such as 0.1 m³ per m². */
  perUnit: unitSchema.optional(),
  name: termNameSchema.optional(),
  isAssumed: z.boolean().optional(),
});
export type Term = z.infer<typeof termSchema>;

/** How a quantity was reached, kept as figures so that it can be shown in any language and units. */
export const workingSchema = z.object({
  /** `calculated` starts from a size that was given; `assumed` had none to start from. */
  basis: z.enum(['read', 'calculated', 'assumed']),
  terms: z.array(termSchema).max(12),
  /** Multiplies the result of all the terms. */
  factor: termSchema.optional(),
  isRoundedUp: z.boolean().optional(),
});
export type Working = z.infer<typeof workingSchema>;

/** The quantity that a working comes to, multiplying before adding as a reader would. */
export function workOut({
  terms,
  factor,
  isRoundedUp,
}: Omit<Working, 'basis'>): number {
  let sum = new Big(0);
  let product = new Big(0);
  for (const { operator, value } of terms) {
    if (operator === 'times') {
      product = product.times(value);
    } else {
      sum = sum.plus(product);
      product = new Big(operator === 'minus' ? -value : value);
    }
  }
  const result = sum.plus(product).times(factor?.value ?? 1);
  return isRoundedUp
    ? result.round(0, Big.roundUp).toNumber()
    : result.round(2, Big.roundHalfUp).toNumber();
}
