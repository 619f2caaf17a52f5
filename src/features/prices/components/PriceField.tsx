import {
  priceAt,
  QUALITY_NAMES,
  type Quality,
  type ThreePrices,
  type Unit,
} from '@aplomb/core';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, useFormatter } from '../../../shared/ui';
import { priceSuffix, priceText } from '../domain/typedPrices';

interface Props<Typed extends FieldValues, Checked> {
  control: Control<Typed, unknown, Checked>;
  name: FieldPath<Typed>;
  level: Quality;
  unit: Unit;
  /** Shows what the level comes to while its field is empty. */
  preview?: ThreePrices;
}

export function PriceField<Typed extends FieldValues, Checked>({
  level,
  unit,
  preview,
  ...field
}: Props<Typed, Checked>): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const quality = QUALITY_NAMES[level][format.language];
  return (
    <FormField
      {...field}
      label={t('prices.priceAt', { quality })}
      placeholder={preview && priceText(priceAt(preview, level), unit, format)}
      suffix={priceSuffix(unit, format)}
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}
