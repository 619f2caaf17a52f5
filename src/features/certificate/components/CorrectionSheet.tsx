import { chunk, ENERGY_CLASSES, HEAT_LOSS_ELEMENTS } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  FieldRow,
  FormField,
  FormSheet,
  SelectField,
  useFormatter,
} from '../../../shared/ui';
import type { ReadCertificate } from '../domain/certificates';
import { useCorrectionSheet } from '../hooks/useCorrectionSheet';

const CLASS_CHOICES = ENERGY_CLASSES.map(value => ({ value, label: value }));

export function CorrectionSheet({
  certificate,
  onClose,
}: {
  certificate: ReadCertificate;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { form, save } = useCorrectionSheet(certificate, onClose);
  const figureInput = {
    control: form.control,
    inputMode: 'decimal',
    selectTextOnFocus: true,
  } as const;

  return (
    <FormSheet
      title={t('certificate.correct')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <FieldRow>
        <SelectField
          label={t('certificate.label')}
          choices={CLASS_CHOICES}
          selected={form.watch('label')}
          onSelect={label =>
            form.setValue('label', label, { shouldDirty: true })
          }
        />
        <SelectField
          label={t('certificate.ghgClass')}
          choices={[
            ...CLASS_CHOICES,
            { value: 'unknown', label: t('certificate.notRead') },
          ]}
          selected={form.watch('ghgClass')}
          onSelect={ghgClass =>
            form.setValue('ghgClass', ghgClass, { shouldDirty: true })
          }
        />
      </FieldRow>
      <FieldRow>
        <FormField
          {...figureInput}
          name="kwhPerM2Year"
          label={t('certificate.energyUse')}
        />
        <FormField
          {...figureInput}
          name="surfaceM2"
          label={t('certificate.surface')}
          suffix={format.unit('m2')}
        />
      </FieldRow>
      <Caption className="mt-2">{t('certificate.heatLoss')}</Caption>
      {chunk(HEAT_LOSS_ELEMENTS, 2).map(pair => (
        <FieldRow key={pair.join()}>
          {pair.map(element => (
            <FormField
              key={element}
              {...figureInput}
              name={`heatLoss.${element}`}
              label={t(`certificate.elements.${element}`)}
              suffix="%"
            />
          ))}
        </FieldRow>
      ))}
    </FormSheet>
  );
}
