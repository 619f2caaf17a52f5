import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Translated } from './languages';

/** `home` is the whole dwelling, for work such as heating or a full repaint. */
export const ROOM_TYPES = [
  'bathroom',
  'kitchen',
  'living',
  'bedroom',
  'toilet',
  'hall',
  'office',
  'utility',
  'outdoor',
  'home',
  'other',
] as const;
export const roomTypeSchema = z.enum(ROOM_TYPES);
export type RoomType = z.infer<typeof roomTypeSchema>;

export const ROOM_NAMES: Record<RoomType, Translated> = {
  bathroom: { en: 'Bathroom', fr: 'Salle de bains' },
  kitchen: { en: 'Kitchen', fr: 'Cuisine' },
  living: { en: 'Living room', fr: 'Séjour' },
  bedroom: { en: 'Bedroom', fr: 'Chambre' },
  toilet: { en: 'Toilet', fr: 'WC' },
  hall: { en: 'Hall', fr: 'Entrée' },
  office: { en: 'Office', fr: 'Bureau' },
  utility: { en: 'Utility room', fr: 'Buanderie' },
  outdoor: { en: 'Outdoors', fr: 'Extérieur' },
  home: { en: 'Whole home', fr: 'Logement entier' },
  other: { en: 'Room', fr: 'Pièce' },
};

/** Where lines that have no zone or package are shown. */
export const GENERAL_NAME: Translated = { en: 'General', fr: 'Général' };

const metres = z.number().positive().max(1_000);

/** What is known of a room's size. The take-off assumes the rest, and marks it. */
export const roomSizeSchema = z.object({
  areaM2: z.number().positive().max(LIMITS.surfaceM2).optional(),
  lengthM: metres.optional(),
  widthM: metres.optional(),
  heightM: metres.optional(),
});
export type RoomSize = z.infer<typeof roomSizeSchema>;

export const roomSchema = roomSizeSchema.extend({
  name: z.string().trim().min(1).max(120),
  roomType: roomTypeSchema.optional(),
});
export type Room = z.infer<typeof roomSchema>;
