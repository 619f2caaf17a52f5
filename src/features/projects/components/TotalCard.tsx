import { roundHalfUp, TRADE_NAMES, type Project } from '@aplomb/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Caption,
  Icon,
  PressableCard,
  Text,
  useFormatter,
} from '../../../shared/ui';
import type { TradeShare } from '../domain/tradeShares';
import { ProjectCover } from './ProjectCover';

const CHART_COLORS = [
  'bg-chart-1',
  'bg-chart-2',
  'bg-chart-3',
  'bg-chart-4',
  'bg-chart-5',
];

interface Props {
  project: Project;
  total: number;
  lineCount: number;
  shares: TradeShare[];
  onPress: () => void;
}

function ShareChart({ shares }: Pick<Props, 'shares'>): ReactElement {
  const format = useFormatter();
  return (
    <View className="gap-2">
      <View className="h-2 flex-row gap-0.5">
        {shares.map(({ trade, share }, index) => (
          <View
            key={trade}
            className={`rounded-full ${CHART_COLORS[index]}`}
            style={{ flexGrow: share }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {shares.map(({ trade, share }, index) => (
          <View key={trade} className="flex-row items-center gap-1.5">
            <View className={`h-2 w-2 rounded-full ${CHART_COLORS[index]}`} />
            <Text size="xs" tone="muted">
              {TRADE_NAMES[trade][format.language]}{' '}
              {format.percent(roundHalfUp(share, 2))}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function TotalCard({
  project,
  total,
  lineCount,
  shares,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <PressableCard
      aria-label={t('projects.openEstimate', { total: format.money(total) })}
      onPress={onPress}
    >
      <ProjectCover project={project} />
      <View className="gap-3 p-4">
        <View>
          <View className="flex-row items-center justify-between">
            <Caption>{t('estimate.total')}</Caption>
            <Icon icon={ChevronRight} tone="muted" />
          </View>
          <Amount
            size="3xl"
            weight="bold"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {format.money(total)}
          </Amount>
          <Text size="sm" tone="muted">
            {lineCount > 0
              ? t('projects.lineCount', { count: lineCount })
              : t('projects.noLines')}
          </Text>
        </View>
        {shares.length > 0 && <ShareChart shares={shares} />}
      </View>
    </PressableCard>
  );
}
