import { z } from 'zod';
import { LIMITS } from '../limits';
import { fileKeySchema, fileStatusSchema, projectChildSchema } from './base';

/** Best first. */
export const ENERGY_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'] as const;
export const energyClassSchema = z.enum(ENERGY_CLASSES);
export type EnergyClass = z.infer<typeof energyClassSchema>;

export const HEAT_LOSS_ELEMENTS = [
  'walls',
  'roof',
  'floor',
  'openings',
  'ventilation',
  'bridges',
] as const;
export type HeatLossElement = (typeof HEAT_LOSS_ELEMENTS)[number];

export const heatLossSchema = z.object({
  element: z.enum(HEAT_LOSS_ELEMENTS),
  percent: z.number().min(0).max(100),
});
export type HeatLoss = z.infer<typeof heatLossSchema>;

const recommendedWorkSchema = z.object({
  /** In plain words and the user's language, or as printed when the work is of no known kind. */
  title: z.string(),
  /** The certificate's own words. */
  printed: z.string().optional(),
  /** The certificate leaves this work to the building's co-ownership. */
  isForCoOwnership: z.boolean().default(false),
});
export type RecommendedWork = z.infer<typeof recommendedWorkSchema>;

/** A certificate prices a pack as a whole, and does not say whether with VAT. */
const worksPackSchema = z.object({
  /** Only French certificates rank their packs. */
  priority: z.enum(['essential', 'toConsider']).optional(),
  cost: z
    .object({
      min: z.number().min(0),
      max: z.number().min(0),
      /** ISO 4217. A foreign certificate's may not be EUR. */
      currency: z.string().regex(/^[A-Z]{3}$/),
    })
    .optional(),
  works: z.array(recommendedWorkSchema),
});
export type WorksPack = z.infer<typeof worksPackSchema>;

/** A figure that is missing could not be read, or is not printed. */
export const certificateReadingSchema = z.object({
  label: energyClassSchema.optional(),
  ghgClass: energyClassSchema.optional(),
  kwhPerM2Year: z.number().min(0).optional(),
  surfaceM2: z.number().positive().max(LIMITS.surfaceM2).optional(),
  /** Largest first. */
  heatLoss: z.array(heatLossSchema).default([]),
  /** The titles of the works in `packs`, each once. */
  recommendations: z.array(z.string()).default([]),
  packs: z.array(worksPackSchema).default([]),
  summary: z.string().default(''),
  pages: z.int().positive().optional(),
});

export const energyCertificateSchema = projectChildSchema.extend({
  type: z.literal('energyCertificate'),
  fileKey: fileKeySchema,
  fileName: z.string().max(255).optional(),
  ...certificateReadingSchema.shape,
  status: fileStatusSchema,
  /** The code of the refusal, while the status is `failed`. */
  failure: z.string().max(100).optional(),
});
export type EnergyCertificate = z.infer<typeof energyCertificateSchema>;
