import { DISCLAIMER, NOT_A_QUOTE } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, Text, useFormatter } from '../../../shared/ui';

export function LegalSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  return (
    <Sheet title={t('settings.legal')} onClose={onClose}>
      <Text weight="semibold">{NOT_A_QUOTE[language]}</Text>
      <Text tone="muted">{DISCLAIMER[language]}</Text>
    </Sheet>
  );
}
