import {
  foldText,
  roomSchema,
  type Formatter,
  type RoomSize,
  type Zone,
} from '@aplomb/core';
import { z } from 'zod';
import {
  numberField,
  optionalTextField,
} from '../../../shared/ui/forms/fields';
import { quantityRule } from './quantityRule';

export const SIZE_MODES = ['area', 'sides'] as const;
export type SizeMode = (typeof SIZE_MODES)[number];

export type TypedRoom = Record<'name' | keyof RoomSize, string>;
export type CheckedRoom = RoomSize & { name?: string };

// Tight enough to catch a size typed in centimetres.
const LONGEST_SIDE_M = 100;
const HIGHEST_CEILING_M = 10;
const LARGEST_AREA_M2 = 10_000;
/** Leaves a zone's name space for its number. */
const LONGEST_NAME = 100;

/** Only the fields of the chosen `mode` are read. */
export function typedRoomSchema(
  mode: SizeMode,
  format: Formatter,
): z.ZodType<CheckedRoom, TypedRoom> {
  const metres = format.unit('m');
  const area = numberField(
    quantityRule(LARGEST_AREA_M2, 'm2', format).optional(),
    format.unit('m2'),
  );
  const side = numberField(quantityRule(LONGEST_SIDE_M, 'm', format), metres);
  const height = quantityRule(HIGHEST_CEILING_M, 'm', format).optional();
  const unread = z.string().transform(() => undefined);
  return z.object({
    name: optionalTextField(roomSchema.shape.name.max(LONGEST_NAME).optional()),
    areaM2: mode === 'area' ? area : unread,
    lengthM: mode === 'sides' ? side : unread,
    widthM: mode === 'sides' ? side : unread,
    heightM: numberField(height, metres),
  });
}

/** "Bathroom", or "Bathroom 2" if a zone already has that name. */
export function freeZoneName(name: string, zones: Zone[]): string {
  const taken = new Set(zones.map(zone => foldText(zone.name)));
  let candidate = name;
  for (let number = 2; taken.has(foldText(candidate)); number++) {
    candidate = `${name} ${number}`;
  }
  return candidate;
}
