import { z } from 'zod';

const adjustmentSchema = z.object({
  kind: z.enum(['region', 'noLift', 'occupied', 'oldBuilding', 'highCeilings']),
  factor: z.number().positive(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

/** Where a line's prices came from. */
export const priceOriginSchema = z.object({
  kind: z.enum(['book', 'mine', 'ai', 'typed']),
  bookDate: z.iso.date().optional(),
  /** The place that the book was adjusted to. Absent for national prices. */
  place: z.string().max(120).optional(),
  adjustments: z.array(adjustmentSchema).max(10).optional(),
});
export type PriceOrigin = z.infer<typeof priceOriginSchema>;
