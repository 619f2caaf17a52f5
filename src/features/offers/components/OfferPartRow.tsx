import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import {
  Amount,
  AmountRow,
  Pill,
  Text,
  useFormatter,
  type Tone,
} from '../../../shared/ui';
import type { OfferPart } from '../domain/compareOffers';
import type { Expected } from '../domain/expectedPrices';
import { useTradeNames } from '../hooks/useTradeNames';

const VERDICT_TONES: Record<OfferPart['verdict'], Tone> = {
  within: 'success',
  below: 'warning',
  above: 'warning',
  notQuoted: 'warning',
  notAsked: 'muted',
  notInEstimate: 'muted',
};

/** Leaves some track past the larger of the price and the range. */
const TRACK_MARGIN = 1.15;

function RangeBar({
  expected: { low, high },
  amount,
}: {
  expected: Expected;
  amount?: number;
}): ReactElement {
  const trackEnd = Math.max(high, amount ?? 0, 1) * TRACK_MARGIN;
  const along = (euros: number): DimensionValue =>
    `${(100 * euros) / trackEnd}%`;
  return (
    <View aria-hidden className="my-1 h-2 justify-center rounded-full bg-muted">
      <View
        className="absolute h-2 min-w-1 rounded-full bg-chart-2/60"
        style={{ left: along(low), width: along(high - low) }}
      />
      {amount !== undefined && (
        <View
          className={`absolute -ml-2 h-4 w-4 rounded-full border-2 border-card ${amount < low || amount > high ? 'bg-warning' : 'bg-success'}`}
          style={{ left: along(amount) }}
        />
      )}
    </View>
  );
}

export function OfferPartRow({
  part: { trades, amount, expected, verdict },
}: {
  part: OfferPart;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const namesOf = useTradeNames();
  const tradeNames = namesOf(...trades);
  const isForSeveralTrades = trades.length > 1;
  return (
    <View className="-mt-px gap-1.5 border-t border-border px-4 py-3">
      <AmountRow
        amount={
          <Amount>{amount === undefined ? '–' : format.money(amount)}</Amount>
        }
      >
        <Text weight="semibold">
          {isForSeveralTrades ? t('offers.lumpSum') : tradeNames}
        </Text>
      </AmountRow>
      {isForSeveralTrades && <Text size="sm">{tradeNames}</Text>}
      {expected && <RangeBar expected={expected} amount={amount} />}
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        {expected && (
          <Text size="sm" tone="muted">
            {t('offers.expected', {
              low: format.roundMoney(expected.low),
              high: format.roundMoney(expected.high),
            })}
          </Text>
        )}
        <Pill
          tone={VERDICT_TONES[verdict]}
          label={t(`offers.verdicts.${verdict}`)}
        />
      </View>
      {amount === undefined && (
        <Text size="sm" tone="muted">
          {t('offers.countedAt', { estimate: format.money(expected.estimate) })}
        </Text>
      )}
    </View>
  );
}
