import { QUALITIES, QUALITY_NAMES, type Quality } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented, useFormatter } from '../../../shared/ui';

interface Props {
  selected: Quality | undefined;
  onSelect: (quality: Quality) => void;
  /** The figure shown under each level. */
  figureAt?: (quality: Quality) => string | undefined;
}

export function QualityPicker({
  selected,
  onSelect,
  figureAt,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const choices = QUALITIES.map(value => ({
    value,
    label: QUALITY_NAMES[value][language],
    detail: figureAt?.(value),
  }));
  return (
    <Segmented
      label={t('estimate.form.quality')}
      choices={choices}
      selected={selected}
      onSelect={onSelect}
    />
  );
}
