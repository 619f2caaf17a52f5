import { GENERAL_NAME, type LineItem, type Translated } from '@aplomb/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, joinDetails, Text, useFormatter } from '../../../../shared/ui';
import type { PlacedLine } from '../../domain/findings';
import { FindingCard } from './FindingCard';

const MOST_LINES_SHOWN = 5;

interface Props {
  reason: Translated;
  lines: PlacedLine[];
  onPressLine: (line: LineItem) => void;
  onDismiss: () => void;
}

export function DoubledCard({
  reason,
  lines,
  onPressLine,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const hiddenCount = lines.length - MOST_LINES_SHOWN;
  return (
    <FindingCard
      caption={t('estimate.checks.doubled')}
      title={reason[format.language]}
      onDismiss={onDismiss}
    >
      {lines.slice(0, MOST_LINES_SHOWN).map(({ line, zoneName }) => (
        <Pressable
          key={line.id}
          role="button"
          onPress={() => onPressLine(line)}
          className="mt-1 min-h-11 flex-row items-center gap-2 rounded-xl bg-muted px-3 py-1.5 active:opacity-70"
        >
          <View className="flex-1">
            <Text size="sm">{line.label}</Text>
            <Text size="xs" tone="muted">
              {joinDetails(
                zoneName ?? GENERAL_NAME[format.language],
                format.quantity(line.quantity, line.unit),
              )}
            </Text>
          </View>
          <Icon icon={ChevronRight} tone="muted" size={18} />
        </Pressable>
      ))}
      {hiddenCount > 0 && (
        <Text size="sm" tone="muted">
          {t('estimate.checks.more', { count: hiddenCount })}
        </Text>
      )}
    </FindingCard>
  );
}
