import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../shared/ui';
import { GROUPINGS } from '../domain/estimateRows';
import type { EstimateViewModel } from '../hooks/useEstimateScreen';
import { OverallQuality } from './OverallQuality';
import { ReviewToggle } from './review/ReviewToggle';

/** What stands above the lines. */
export function EstimateSummary({
  estimate,
}: {
  estimate: EstimateViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { hasPricedLines, review } = estimate;
  return (
    <View className="gap-3">
      {hasPricedLines && <OverallQuality />}
      {hasPricedLines && (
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
      {review.findings.length > 0 && <ReviewToggle review={review} />}
    </View>
  );
}
