import { z } from 'zod';
import type { Translated } from './languages';

export const QUALITIES = ['economy', 'standard', 'premium'] as const;
export const qualitySchema = z.enum(QUALITIES);
export type Quality = z.infer<typeof qualitySchema>;

export const QUALITY_NAMES: Record<Quality, Translated> = {
  economy: { en: 'Economy', fr: 'Éco' },
  standard: { en: 'Standard', fr: 'Standard' },
  premium: { en: 'Premium', fr: 'Premium' },
};
