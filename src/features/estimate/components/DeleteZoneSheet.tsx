import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/ui';
import { useZoneDeletion, type ZoneToDelete } from '../hooks/useZoneDeletion';

interface Props {
  zone: ZoneToDelete;
  onClose: () => void;
}

export function DeleteZoneSheet({ zone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { lineCount, confirm } = useZoneDeletion(zone, onClose);
  return (
    <ConfirmSheet
      isDestructive
      title={t('estimate.deleteZone.title', { name: zone.name })}
      message={t('estimate.deleteZone.message', { count: lineCount })}
      confirmLabel={t('common.delete')}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
