import type { RoomType } from '@aplomb/core';
import type { Label } from '../labels/findLabels';
import { roomTypeOf } from '../labels/roomWords';

/** Other rooms can be as small as a cupboard. */
const SMALLEST_M2: Partial<Record<RoomType, number>> = {
  living: 8,
  bedroom: 5,
  kitchen: 2.5,
  office: 2.5,
};

export function isRoomWithDecimals({ name, area }: Label): boolean {
  return Boolean(name && area?.isSurelyArea && area.decimalPlaces > 0);
}

/** On a sheet that prints decimals, `60 m²` may be `6,0 m²`: every reading loses a comma that is faint enough. */
export function withoutLostComma(label: Label): Label {
  const { name = '', area } = label;
  if (!area || area.decimalPlaces > 0) {
    return label;
  }
  const smallest = SMALLEST_M2[roomTypeOf(name) ?? 'other'] ?? 0;
  const isTenthPlausible =
    area.digits.length > 1 && area.areaM2 / 10 >= smallest;
  const isAfterFigure = /\d $/.test(area.before);
  return isTenthPlausible || isAfterFigure
    ? { ...label, area: undefined }
    : label;
}
