import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/ui';
import type { Exporter } from '../hooks/useExporter';
import { ExportStatus } from './ExportStatus';

/** A sheet covers the screen's banner, so it says for itself why it is disabled. */
export function SheetStatus({
  exporter,
}: {
  exporter: Exporter;
}): ReactElement {
  const { t } = useTranslation();
  return exporter.isConnected || exporter.running || exporter.error ? (
    <ExportStatus exporter={exporter} />
  ) : (
    <Notice icon={WifiOff} message={t('export.needsConnection')} />
  );
}
