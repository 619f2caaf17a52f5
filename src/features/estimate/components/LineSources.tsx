import {
  describePriceOrigin,
  describeWorking,
  hasPricesOutOfOrder,
  isPriced,
  type LineDraft,
} from '@aplomb/core';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, Icon, Notice, Text, useFormatter } from '../../../shared/ui';

/** A line's quantity, and how it was reached. */
export function QuantityWorking({ line }: { line: LineDraft }): ReactElement {
  const format = useFormatter();
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-accent/10 px-3 py-2">
      <Icon icon={Ruler} size={16} />
      <Text size="sm" className="flex-1">
        <Amount size="sm">{format.quantity(line.quantity, line.unit)}</Amount>
        {line.working && ` = ${describeWorking(line.working, format)}`}
      </Text>
    </View>
  );
}

/** Where a line's prices came from, and whether they need a look. */
export function PriceSource({ line }: { line: LineDraft }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <>
      {line.priceOrigin && (
        <Text
          size="xs"
          tone={line.priceOrigin.kind === 'ai' ? 'warning' : 'muted'}
        >
          {describePriceOrigin(line.priceOrigin, format)}
        </Text>
      )}
      {isPriced(line) && hasPricesOutOfOrder(line) && (
        <Notice message={t('estimate.pricesOutOfOrder')} />
      )}
    </>
  );
}
