import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Notice, useFormatter } from '../../../shared/ui';
import { GROUPINGS } from '../domain/estimateRows';
import type { EstimateViewModel } from '../hooks/useEstimateScreen';
import { QualityPicker } from './QualityPicker';

/** What stands above the lines. */
export function EstimateSummary({
  estimate,
}: {
  estimate: EstimateViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const hasLines = estimate.rows.length > 0;
  return (
    <View className="gap-3">
      {hasLines && (
        <QualityPicker
          selected={estimate.sharedQuality}
          onSelect={estimate.askToSetQuality}
          figureAt={quality => format.roundMoney(estimate.totalAt(quality))}
        />
      )}
      {estimate.unpricedCount > 0 && (
        <Notice
          message={t('estimate.leftToPrice', { count: estimate.unpricedCount })}
        />
      )}
      {hasLines && (
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {GROUPINGS.map(grouping => (
            <Chip
              key={grouping}
              label={t(`estimate.groupings.${grouping}`)}
              isSelected={grouping === estimate.grouping}
              onPress={() => estimate.setGrouping(grouping)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
