import { z } from 'zod';
import type { Translated } from './languages';

export const UNITS = ['m2', 'm', 'm3', 'unit', 'hour', 'lump'] as const;
export const unitSchema = z.enum(UNITS);
export type Unit = z.infer<typeof unitSchema>;

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const unitSystemSchema = z.enum(UNIT_SYSTEMS);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

const METRIC_NAMES: Record<Unit, Translated> = {
  m2: { en: 'm²', fr: 'm²' },
  m: { en: 'm', fr: 'm' },
  m3: { en: 'm³', fr: 'm³' },
  unit: { en: 'unit', fr: 'u' },
  hour: { en: 'h', fr: 'h' },
  lump: { en: 'lump sum', fr: 'forfait' },
};

export const UNIT_NAMES: Record<UnitSystem, Record<Unit, Translated>> = {
  metric: METRIC_NAMES,
  imperial: {
    ...METRIC_NAMES,
    m2: { en: 'ft²', fr: 'pi²' },
    m: { en: 'ft', fr: 'pi' },
    m3: { en: 'ft³', fr: 'pi³' },
  },
};

export const UNIT_PLURALS: Partial<Record<Unit, Translated>> = {
  unit: { en: 'units', fr: 'u' },
  lump: { en: 'lump sums', fr: 'forfaits' },
};
