import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Amount, AmountRow, Text, useFormatter } from '../../../shared/ui';
import type { ComparedOffer } from '../domain/compareOffers';

interface Props {
  ranking: ComparedOffer[];
  selected: ComparedOffer;
  isComparable: boolean;
  onSelect: (offerId: string) => void;
}

export function OfferRanking({
  ranking,
  selected,
  isComparable,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <View role="radiogroup" className="rounded-2xl bg-muted p-1">
      {ranking.map(({ offer, quotedTotal, likeForLikeTotal, gaps }, index) => {
        const isSelected = offer === selected.offer;
        const total = isComparable ? likeForLikeTotal : quotedTotal;
        return (
          <Pressable
            key={offer.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(offer.id)}
            className={`min-h-12 justify-center rounded-xl border px-3 py-2 active:opacity-70 ${isSelected ? 'border-border bg-card' : 'border-transparent'}`}
          >
            <AmountRow amount={<Amount>{format.money(total)}</Amount>}>
              <Text
                weight="semibold"
                tone={isSelected ? 'accent' : 'default'}
                numberOfLines={3}
              >
                {index + 1}. {offer.contractor}
              </Text>
            </AmountRow>
            {(gaps.length > 0 || total !== quotedTotal) && (
              <Text size="xs" tone="warning">
                {t(
                  gaps.length > 0
                    ? 'offers.partlyEstimated'
                    : 'offers.withoutExtras',
                  { quoted: format.money(quotedTotal) },
                )}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
