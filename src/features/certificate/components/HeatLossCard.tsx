import type { HeatLoss } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, Caption, Card, Text, useFormatter } from '../../../shared/ui';

export function HeatLossCard({
  heatLoss,
}: {
  heatLoss: HeatLoss[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const largest = Math.max(1, ...heatLoss.map(loss => loss.percent));
  return (
    <Card className="gap-2 p-4">
      <Caption>{t('certificate.heatLoss')}</Caption>
      {heatLoss.length === 0 && (
        <Text size="sm" tone="muted">
          {t('certificate.noHeatLoss')}
        </Text>
      )}
      {heatLoss.map(({ element, percent }) => (
        <View key={element} accessible className="flex-row items-center gap-2">
          <Text size="sm" className="w-[42%]">
            {t(`certificate.elements.${element}`)}
          </Text>
          <View className="h-2.5 flex-1 rounded-full bg-muted">
            <View
              className="h-full rounded-full bg-chart-3"
              style={{ width: `${(100 * percent) / largest}%` }}
            />
          </View>
          <Amount size="sm" className="min-w-10 text-right">
            {format.percent(percent / 100)}
          </Amount>
        </View>
      ))}
    </Card>
  );
}
