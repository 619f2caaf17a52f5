import {
  givenArea,
  roomTypeSchema,
  zoneSchema,
  type RoomType,
  type Zone,
} from '@aplomb/core';
import { useState } from 'react';
import { z } from 'zod';
import { changedFields } from '../../../shared/application/changedFields';
import {
  numberField,
  optionalTextField,
  useCheckedForm,
  useFormatter,
  useOpenProject,
  useService,
  type CheckedForm,
} from '../../../shared/ui';
import {
  SaveZoneUseCase,
  type ZoneFields,
} from '../application/SaveZoneUseCase';

interface TypedZone {
  name: string;
  areaM2: string;
  roomType: RoomType;
  note: string;
}

interface ZoneForm extends CheckedForm<TypedZone, ZoneFields> {
  save: () => void;
}

/** Edits `zone`, or adds one if there is none. */
export function useZoneForm(
  zone: Zone | undefined,
  onSaved: () => void,
): ZoneForm {
  const format = useFormatter();
  const project = useOpenProject();
  const saveZone = useService(SaveZoneUseCase);
  const schema: z.ZodType<ZoneFields, TypedZone> = z.object({
    name: zoneSchema.shape.name,
    areaM2: numberField(zoneSchema.shape.areaM2, format.unit('m2')).transform(
      shown => shown && format.convert.storedQuantity(shown, 'm2'),
    ),
    roomType: roomTypeSchema,
    note: optionalTextField(zoneSchema.shape.note),
  });
  const area = zone && givenArea(zone);
  const [opening] = useState<TypedZone>({
    name: zone?.name ?? '',
    areaM2: format.forInput(area && format.convert.shownQuantity(area, 'm2')),
    roomType: zone?.roomType ?? 'other',
    note: zone?.note ?? '',
  });
  const form = useCheckedForm(schema, opening);

  async function save(fields: ZoneFields): Promise<void> {
    await (zone
      ? saveZone.change(zone, changedFields(schema.parse(opening), fields))
      : saveZone.add(project.id, fields));
    onSaved();
  }

  return { ...form, save: form.submitWith(save) };
}
