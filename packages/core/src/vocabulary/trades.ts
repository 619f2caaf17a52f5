import { z } from 'zod';
import type { Translated } from './languages';

/** In the order in which the trades come on site. */
export const TRADES = [
  'siteSetup',
  'stripOut',
  'masonry',
  'roof',
  'facade',
  'windows',
  'insulation',
  'partitions',
  'joinery',
  'electrics',
  'plumbing',
  'heating',
  'ventilation',
  'tiling',
  'sanitary',
  'kitchen',
  'painting',
  'floors',
  'outdoor',
  'other',
] as const;
export const tradeSchema = z.enum(TRADES);
export type Trade = z.infer<typeof tradeSchema>;

export const TRADE_NAMES: Record<Trade, Translated> = {
  siteSetup: { en: 'Site set-up', fr: 'Installation de chantier' },
  stripOut: { en: 'Strip-out and waste', fr: 'Dépose et évacuation' },
  masonry: { en: 'Masonry and openings', fr: 'Maçonnerie et ouvertures' },
  roof: { en: 'Roof', fr: 'Toiture' },
  facade: { en: 'Facade', fr: 'Façade' },
  windows: { en: 'Windows and shutters', fr: 'Fenêtres et volets' },
  insulation: { en: 'Insulation', fr: 'Isolation' },
  partitions: { en: 'Partitions and ceilings', fr: 'Cloisons et plafonds' },
  joinery: { en: 'Joinery', fr: 'Menuiserie intérieure' },
  electrics: { en: 'Electrics', fr: 'Électricité' },
  plumbing: { en: 'Plumbing', fr: 'Plomberie' },
  heating: { en: 'Heating', fr: 'Chauffage' },
  ventilation: { en: 'Ventilation', fr: 'Ventilation' },
  tiling: { en: 'Tiling', fr: 'Carrelage' },
  sanitary: { en: 'Sanitary fittings', fr: 'Sanitaires' },
  kitchen: { en: 'Kitchen fitting', fr: 'Cuisine équipée' },
  painting: { en: 'Painting', fr: 'Peinture' },
  floors: { en: 'Floors', fr: 'Sols' },
  outdoor: { en: 'Outdoor work', fr: 'Extérieurs' },
  other: { en: 'Other work', fr: 'Autres travaux' },
};
