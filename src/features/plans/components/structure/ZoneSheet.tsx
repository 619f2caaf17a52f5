import { ROOM_NAMES, ROOM_TYPES, type Zone } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormField,
  FormSheet,
  SelectField,
  useFormatter,
} from '../../../../shared/ui';
import { useZoneForm } from '../../hooks/useZoneForm';

interface Props {
  /** Absent for a new zone. */
  zone?: Zone;
  onClose: () => void;
}

export function ZoneSheet({ zone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const form = useZoneForm(zone, onClose);
  const { control } = form;
  return (
    <FormSheet
      title={t(zone ? 'plans.tree.editZone' : 'plans.tree.addZone')}
      form={form}
      onSave={form.save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('plans.tree.name')}
        autoFocus={!zone}
        {...form.leadsTo('areaM2')}
      />

      <FormField
        control={control}
        name="areaM2"
        label={t('plans.tree.area')}
        suffix={format.unit('m2')}
        inputMode="decimal"
        selectTextOnFocus
      />
      <SelectField
        label={t('plans.tree.roomType')}
        choices={ROOM_TYPES.map(value => ({
          value,
          label: ROOM_NAMES[value][format.language],
        }))}
        selected={form.watch('roomType')}
        onSelect={roomType =>
          form.setValue('roomType', roomType, { shouldDirty: true })
        }
      />

      <FormField
        control={control}
        name="note"
        label={t('plans.note')}
        multiline
      />
    </FormSheet>
  );
}
