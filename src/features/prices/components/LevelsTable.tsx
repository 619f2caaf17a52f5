import {
  priceAt,
  QUALITIES,
  QUALITY_NAMES,
  type Service,
  type ThreePrices,
} from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, Card, Text, useFormatter } from '../../../shared/ui';

interface Props {
  service: Service;
  myPrice?: ThreePrices;
}

/** A service's price and brand at each quality. */
export function LevelsTable({ service, myPrice }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { brands, unit } = service;
  return (
    <Card>
      {QUALITIES.map((level, index) => (
        <View
          key={level}
          accessible
          className={`flex-row gap-3 border-border px-4 py-3 ${index > 0 ? 'border-t' : ''}`}
        >
          <View className="flex-1">
            <Text weight="medium">{QUALITY_NAMES[level][format.language]}</Text>
            {brands?.[level] ? (
              <Text size="sm" tone="muted">
                {t('prices.brand', { brand: brands[level] })}
              </Text>
            ) : null}
          </View>
          <View className="items-end">
            <Amount tone={myPrice ? 'accent' : 'default'}>
              {format.unitPrice(priceAt(myPrice ?? service, level), unit)}
            </Amount>
            {myPrice && (
              <Amount size="sm" weight="regular" tone="muted">
                {t('prices.inBook', {
                  price: format.unitPrice(priceAt(service, level), unit),
                })}
              </Amount>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}
