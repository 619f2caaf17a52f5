import type { PriceBook } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, joinDetails, Text, useFormatter } from '../../../shared/ui';

export function AboutTheBook({ book }: { book: PriceBook }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <View className="gap-1 pb-1 pt-2">
      <Caption>
        {joinDetails(
          format.date(book.date, 'month'),
          t('prices.serviceCount', { count: book.services.length }),
        )}
      </Caption>
      <Text size="sm" tone="muted">
        {t('prices.about')}
      </Text>
    </View>
  );
}
