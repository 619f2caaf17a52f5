import { EXPORT_FORMATS, TRADE_NAMES } from '@aplomb/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Caption,
  Chip,
  EmptyState,
  Segmented,
  Sheet,
  Text,
  useFormatter,
} from '../../../shared/ui';
import { useBidSheetExport } from '../hooks/useBidSheetExport';
import { SheetStatus } from './SheetStatus';

/** A sheet that shares the open project's work with contractors, without its prices. */
export function BidSheetExport({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const bid = useBidSheetExport(onClose);
  const { exporter } = bid;

  if (bid.lots.length === 0) {
    return (
      <Sheet title={t('export.bid.title')} onClose={onClose}>
        <EmptyState
          icon={ClipboardList}
          title={t('export.bid.empty.title')}
          message={t('export.bid.empty.message')}
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      <SheetStatus exporter={exporter} />
      <Button
        icon={Share}
        label={t('export.bid.share', { count: bid.lineCount })}
        isDisabled={!exporter.isConnected}
        isBusy={exporter.running !== undefined}
        onPress={bid.share}
      />
    </>
  );
  return (
    <Sheet title={t('export.bid.title')} onClose={onClose} footer={footer}>
      <Text size="sm" tone="muted">
        {t('export.bid.explanation')}
      </Text>
      <Segmented
        label={t('export.bid.format')}
        choices={EXPORT_FORMATS.map(value => ({
          value,
          label: t(`export.formats.${value}`),
        }))}
        selected={bid.format}
        onSelect={bid.chooseFormat}
      />
      <Caption>{t('export.bid.trades')}</Caption>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          role="checkbox"
          label={t('export.bid.allTrades')}
          isSelected={bid.chosenTrades.length === 0}
          onPress={bid.chooseAllTrades}
        />
        {bid.lots.map(({ trade }) => (
          <Chip
            key={trade}
            role="checkbox"
            label={TRADE_NAMES[trade][language]}
            isSelected={bid.chosenTrades.includes(trade)}
            onPress={() => bid.toggleTrade(trade)}
          />
        ))}
      </View>
    </Sheet>
  );
}
