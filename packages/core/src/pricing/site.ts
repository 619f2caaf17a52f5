import { z } from 'zod';

/** What makes a site harder to work on. An absent field is not known. */
export const siteSchema = z.object({
  /** 0 is the ground floor. */
  floor: z.int().min(0).max(60).optional(),
  /** How many levels the home itself has. */
  storeys: z.int().min(1).max(10).optional(),
  hasLift: z.boolean().optional(),
  isOccupied: z.boolean().optional(),
  isOldBuilding: z.boolean().optional(),
  hasHighCeilings: z.boolean().optional(),
});
export type Site = z.infer<typeof siteSchema>;
