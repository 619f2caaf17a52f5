import { z } from 'zod';
import { fileKeySchema, fileStatusSchema, projectChildSchema } from './base';

const energyClassSchema = z.enum(['A', 'B', 'C', 'D', 'E', 'F', 'G']);

export const energyCertificateSchema = projectChildSchema.extend({
  type: z.literal('energyCertificate'),
  fileKey: fileKeySchema,
  label: energyClassSchema.optional(),
  ghgClass: energyClassSchema.optional(),
  kwhPerM2Year: z.number().min(0).optional(),
  heatLoss: z
    .array(
      z.object({ element: z.string(), percent: z.number().min(0).max(100) }),
    )
    .default([]),
  recommendations: z.array(z.string()).default([]),
  summary: z.string().default(''),
  status: fileStatusSchema,
});
export type EnergyCertificate = z.infer<typeof energyCertificateSchema>;
