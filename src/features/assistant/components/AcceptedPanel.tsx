import { lineTotal } from '@aplomb/core';
import PanelRightOpen from 'lucide-react-native/icons/panel-right-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Amount, Icon, Sheet, Text, useFormatter } from '../../../shared/ui';
import { TotalsTable } from '../../estimate';
import type { Accepted } from '../hooks/useAssistantScreen';

function AcceptedLines({
  lines,
}: Pick<Accepted, 'lines'>): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const format = useFormatter();
  if (lines.length === 0) {
    return <Text tone="muted">{t('assistant.nothingAccepted')}</Text>;
  }
  return lines.map(line => (
    <View key={line.id} className="flex-row gap-3">
      <View className="flex-1">
        <Text size="sm" weight="medium">
          {line.label}
        </Text>
        <Text size="xs" tone="muted">
          {format.quantity(line.quantity, line.unit)}
        </Text>
      </View>
      <Amount size="sm">{format.money(lineTotal(line))}</Amount>
    </View>
  ));
}

/** On a tablet: always open, beside the thread. */
export function AcceptedColumn({ lines, totals }: Accepted): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="w-80 gap-3 rounded-tl-2xl border-l border-t border-border bg-card p-5">
      <Text role="heading" size="lg" weight="bold">
        {t('assistant.acceptedCount', { count: lines.length })}
      </Text>
      <ScrollView contentContainerClassName="gap-3">
        <AcceptedLines lines={lines} />
      </ScrollView>
      <TotalsTable totals={totals} />
    </View>
  );
}

/** On a phone: the count and the running total, which open the list. */
export function AcceptedStrip({ lines, totals }: Accepted): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('assistant.acceptedCount', { count: lines.length });
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-2 bg-accent/10 px-6 active:opacity-70"
      >
        <Icon icon={PanelRightOpen} tone="accent" size={18} />
        <Text size="sm" weight="medium" tone="accent" className="flex-1">
          {title}
        </Text>
        <Amount size="sm" tone="accent">
          {format.money(totals.total)}
        </Amount>
      </Pressable>
      {isOpen && (
        <Sheet
          title={title}
          onClose={() => setIsOpen(false)}
          footer={<TotalsTable totals={totals} />}
        >
          <AcceptedLines lines={lines} />
        </Sheet>
      )}
    </>
  );
}
