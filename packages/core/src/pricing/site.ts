import { z } from 'zod';

/** What makes a site harder to work on. An absent field is not known. */
export const siteSchema = z.object({
  /** 0 is the ground floor. */
  floor: z.int().min(0).max(60).optional(),
  hasLift: z.boolean().optional(),
  isOccupied: z.boolean().optional(),
  isOldBuilding: z.boolean().optional(),
  hasHighCeilings: z.boolean().optional(),
});
export type Site = z.infer<typeof siteSchema>;
