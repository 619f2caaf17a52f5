import { EXPORT_FORMATS } from '@aplomb/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, IconRow, Sheet, Spinner } from '../../../shared/ui';
import { useExporter } from '../hooks/useExporter';
import { BidSheetExport } from './BidSheetExport';
import { SheetStatus } from './SheetStatus';

const FORMAT_LOOKS = {
  pdf: { icon: FileText, tone: 'accent' },
  xlsx: { icon: FileSpreadsheet, tone: 'success' },
} as const;

export function ExportSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const exporter = useExporter(onClose);
  const [isBidSheetOpen, setIsBidSheetOpen] = useState(false);
  const isDisabled = !exporter.isConnected || exporter.running !== undefined;
  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <SheetStatus exporter={exporter} />
      <Caption>{t('export.estimate')}</Caption>
      {EXPORT_FORMATS.map(format => (
        <IconRow
          key={format}
          {...FORMAT_LOOKS[format]}
          title={t(`export.formats.${format}`)}
          detail={t(`export.formatDetails.${format}`)}
          trailing={
            exporter.running?.format === format ? <Spinner /> : undefined
          }
          isDisabled={isDisabled}
          onPress={() => exporter.start({ document: 'estimate', format })}
        />
      ))}
      <Caption>{t('export.forContractors')}</Caption>
      <IconRow
        icon={ClipboardList}
        title={t('export.bid.title')}
        detail={t('export.bid.detail')}
        isDisabled={isDisabled}
        onPress={() => setIsBidSheetOpen(true)}
      />
      {isBidSheetOpen && (
        <BidSheetExport onClose={() => setIsBidSheetOpen(false)} />
      )}
    </Sheet>
  );
}
