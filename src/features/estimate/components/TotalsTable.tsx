import {
  CONTINGENCY_RATE,
  NOT_A_QUOTE,
  type EstimateTotals,
} from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, Text, useFormatter, useScreenFit } from '../../../shared/ui';

const SIZES = { mainLabel: 'base', mainFigure: '2xl', detail: 'sm' } as const;
const SMALL_SIZES = {
  mainLabel: 'sm',
  mainFigure: 'lg',
  detail: 'xs',
} as const;

interface TotalRowProps {
  label: string;
  figure?: string;
  isMain?: boolean;
}

export function TotalRow({
  label,
  figure,
  isMain = false,
}: TotalRowProps): ReactElement {
  const sizes = useScreenFit().isShort ? SMALL_SIZES : SIZES;
  const tone = isMain ? 'default' : 'muted';
  return (
    <View
      accessible
      aria-label={figure ? `${label}, ${figure}` : label}
      className="flex-row flex-wrap items-center justify-end gap-x-2"
    >
      <Text
        size={isMain ? sizes.mainLabel : sizes.detail}
        weight={isMain ? 'semibold' : 'regular'}
        tone={tone}
        className="shrink grow"
      >
        {label}
      </Text>
      {figure ? (
        <Amount
          size={isMain ? sizes.mainFigure : sizes.detail}
          weight={isMain ? 'bold' : 'regular'}
          tone={tone}
        >
          {figure}
        </Amount>
      ) : null}
    </View>
  );
}

export function TotalsTable({
  totals,
}: {
  totals: EstimateTotals;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { subtotal, contingency, total, pricePerM2 } = totals;
  return (
    <View className="gap-0.5">
      <TotalRow
        label={t('estimate.subtotal')}
        figure={format.money(subtotal)}
      />
      <TotalRow
        label={t('estimate.contingency', {
          rate: format.percent(CONTINGENCY_RATE),
        })}
        figure={format.money(contingency)}
      />
      <TotalRow
        isMain
        label={t('estimate.total')}
        figure={format.money(total)}
      />
      <TotalRow
        label={NOT_A_QUOTE[format.language]}
        figure={
          pricePerM2 === undefined
            ? undefined
            : format.pricePerUnit(pricePerM2, 'm2')
        }
      />
    </View>
  );
}
