import {
  hasPricesOutOfOrder,
  lineTotal,
  QUALITY_NAMES,
  type LineItem,
  type Priced,
} from '@aplomb/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  Amount,
  AmountRow,
  Pill,
  Text,
  useFormatter,
} from '../../../shared/ui';
import { LineFigures, PriceAdjustments } from './LineSources';

const QUALITY_TONES = {
  economy: 'success',
  standard: 'muted',
  premium: 'premium',
} as const;

interface Props {
  line: Priced<LineItem>;
  isFirst: boolean;
  isLast: boolean;
  onPress: (line: LineItem) => void;
}

function PressableLine({
  line,
  isFirst,
  isLast,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const corners = `${isFirst ? 'rounded-t-2xl border-t' : ''} ${isLast ? 'rounded-b-2xl' : ''}`;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(line)}
      className={`gap-0.5 border-x border-b border-border bg-card px-4 py-3 active:opacity-70 ${corners}`}
    >
      <AmountRow amount={<Amount>{format.money(lineTotal(line))}</Amount>}>
        <Text weight="semibold">{line.label}</Text>
      </AmountRow>
      {line.description ? (
        <Text size="sm" tone="muted" numberOfLines={2}>
          {line.description}
        </Text>
      ) : null}
      {line.brand ? (
        <Text size="sm" tone="muted">
          {t('estimate.brand', { brand: line.brand })}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-1.5">
        <LineFigures line={line} />
        {line.priceOrigin?.kind === 'mine' && (
          <Pill tone="accent" label={t('prices.mine.title')} />
        )}
        {line.priceOrigin?.kind === 'ai' && (
          <Pill tone="warning" label={t('estimate.aiPrice')} />
        )}
        {hasPricesOutOfOrder(line) && (
          <Pill tone="warning" label={t('estimate.review')} />
        )}
        <Pill
          tone={QUALITY_TONES[line.quality]}
          label={QUALITY_NAMES[line.quality][format.language]}
        />
      </View>
      <PriceAdjustments line={line} />
    </Pressable>
  );
}

export const LineRow = memo(PressableLine);
