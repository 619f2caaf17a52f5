import { priceAt, QUALITIES, UNITS } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FieldRow,
  FormField,
  SelectField,
  Text,
  useFormatter,
} from '../../../shared/ui';
import { PriceField, SaveAsMyPrice } from '../../prices';
import type { LineForm } from '../hooks/useLineForm';
import { PriceSource, QuantityWorking } from './LineSources';
import { QualityPicker } from './QualityPicker';

export function LineFields({ form }: { form: LineForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { control, typed, preview } = form;
  const { errors } = form.formState;
  // A level that holds a mistake stays in view, or Save would fail for no visible reason.
  const shownLevels = QUALITIES.filter(
    level =>
      level === typed.quality ||
      errors.prices?.[level] ||
      errors.brands?.[level],
  );

  return (
    <>
      <FormField
        control={control}
        name="label"
        label={t('estimate.form.label')}
      />
      <FormField
        control={control}
        name="description"
        label={t('estimate.form.description')}
        multiline
      />
      <FieldRow>
        <FormField
          control={control}
          name="quantity"
          label={t('estimate.form.quantity')}
          inputMode="decimal"
          selectTextOnFocus
        />
        <SelectField
          label={t('estimate.form.unit')}
          choices={UNITS.map(value => ({ value, label: format.unit(value) }))}
          selected={typed.unit}
          onSelect={form.chooseUnit}
        />
      </FieldRow>
      {preview?.working && <QuantityWorking line={preview} />}
      <View className="gap-1.5">
        <Text size="sm" weight="medium">
          {t('estimate.form.quality')}
        </Text>
        <QualityPicker
          selected={typed.quality}
          onSelect={quality =>
            form.setValue('quality', quality, { shouldDirty: true })
          }
          figureAt={quality =>
            preview && format.unitPrice(priceAt(preview, quality), preview.unit)
          }
        />
      </View>
      {shownLevels.map(level => (
        <FieldRow key={level}>
          <PriceField
            control={control}
            name={`prices.${level}`}
            level={level}
            unit={typed.unit}
            preview={preview}
          />
          <FormField
            control={control}
            name={`brands.${level}`}
            label={t('estimate.form.brand')}
            autoCapitalize="words"
          />
        </FieldRow>
      ))}
      {preview && <PriceSource line={preview} />}
      {preview && <SaveAsMyPrice line={preview} />}
    </>
  );
}
