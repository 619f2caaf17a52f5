import { QUALITY_NAMES } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useFormatter } from '../../../shared/ui';
import { useOverallQuality } from '../hooks/useOverallQuality';
import { QualityPicker } from './QualityPicker';

/** The total at each quality. Choosing one sets every line to it. */
export function OverallQuality(): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { selected, totalAt, asked, ask, cancel, confirm, isSaving } =
    useOverallQuality();
  return (
    <>
      <QualityPicker
        selected={selected}
        onSelect={ask}
        figureAt={quality => format.roundMoney(totalAt[quality])}
      />
      {asked && (
        <ConfirmSheet
          title={t('estimate.setQuality.title', {
            quality: QUALITY_NAMES[asked][format.language],
          })}
          message={t('estimate.setQuality.message', {
            total: format.money(totalAt[asked]),
          })}
          confirmLabel={t('estimate.setQuality.confirm')}
          isBusy={isSaving}
          onConfirm={() => confirm(asked)}
          onClose={cancel}
        />
      )}
    </>
  );
}
