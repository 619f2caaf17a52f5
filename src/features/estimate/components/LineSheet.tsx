import type { LineItem } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldRow,
  SelectField,
  Sheet,
  TextField,
} from '../../../shared/ui';
import { useLineSheet } from '../hooks/useLineSheet';
import { LineFields } from './LineFields';
import { LineFormFooter } from './LineFormFooter';

interface Props {
  /** Absent for a new line. */
  line?: LineItem;
  onClose: () => void;
}

export function LineSheet({ line, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, placement, save, remove } = useLineSheet(line, onClose);
  const footer = (
    <LineFormFooter form={form}>
      {line && (
        <Button
          variant="destructive"
          label={t('common.delete')}
          onPress={remove}
        />
      )}
      <Button label={t('common.save')} onPress={save} />
    </LineFormFooter>
  );
  return (
    <Sheet
      title={t(line ? 'estimate.editLine' : 'estimate.newLine')}
      hasUnsavedInput={form.isDirty || placement.hasChanged}
      onClose={onClose}
      footer={footer}
    >
      <LineFields form={form} />
      <FieldRow>
        <SelectField label={t('estimate.form.zone')} {...placement.zone} />
        <SelectField
          label={t('estimate.form.package')}
          {...placement.workPackage}
        />
      </FieldRow>
      {placement.newZoneName && (
        <TextField
          label={t('estimate.form.zoneName')}
          placeholder={t('estimate.form.newZone')}
          maxLength={120}
          autoFocus
          {...placement.newZoneName}
        />
      )}
    </Sheet>
  );
}
