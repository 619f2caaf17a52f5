import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../shared/ui';
import { useExporter } from '../hooks/useExporter';
import { ExportSheet } from './ExportSheet';
import { ExportStatus } from './ExportStatus';

/** Export offers each file, and Share sends the PDF in one tap. */
export function ExportButtons(): ReactElement {
  const { t } = useTranslation();
  const exporter = useExporter();
  const [isChoosing, setIsChoosing] = useState(false);
  const isSharing = exporter.running !== undefined;
  return (
    <>
      <ExportStatus exporter={exporter} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Download}
          label={t('export.title')}
          isDisabled={!exporter.isConnected || isSharing}
          onPress={() => setIsChoosing(true)}
        />
        <Button
          icon={Share}
          label={t('export.share')}
          isDisabled={!exporter.isConnected}
          isBusy={isSharing}
          onPress={() =>
            exporter.start({ document: 'estimate', format: 'pdf' })
          }
        />
      </ButtonRow>
      {isChoosing && <ExportSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
