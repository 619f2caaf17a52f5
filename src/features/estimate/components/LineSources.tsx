import {
  describeAdjustments,
  describePriceOrigin,
  describeWorking,
  hasPricesOutOfOrder,
  isPriced,
  unitPrice,
  type LineDraft,
  type Priced,
} from '@aplomb/core';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, Icon, Notice, Text, useFormatter } from '../../../shared/ui';

/** "18 m² × €80.00" */
export function LineFigures({
  line,
}: {
  line: Priced<LineDraft>;
}): ReactElement {
  const format = useFormatter();
  return (
    <Amount size="sm" weight="regular" tone="muted" className="grow">
      {format.quantity(line.quantity, line.unit)} ×{' '}
      {format.fineUnitPrice(unitPrice(line), line.unit)}
    </Amount>
  );
}

/** What the place and the site added to a line's prices, if anything. */
export function PriceAdjustments({
  line: { priceOrigin },
}: {
  line: LineDraft;
}): ReactElement | null {
  const format = useFormatter();
  if (!priceOrigin?.adjustments?.length) {
    return null;
  }
  return (
    <Text size="xs" tone="muted">
      {describeAdjustments(priceOrigin, format)}
    </Text>
  );
}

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
        <Notice message={t('prices.outOfOrder')} />
      )}
    </>
  );
}
