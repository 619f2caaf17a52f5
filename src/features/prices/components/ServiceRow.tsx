import type { Service } from '@aplomb/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Amount, AmountRow, Text, useFormatter } from '../../../shared/ui';
import type { ServiceEntry } from '../domain/bookRows';

interface Props extends Omit<ServiceEntry, 'kind' | 'key'> {
  onPress: (service: Service) => void;
}

function PressableService({
  service,
  myPrice,
  isFirst,
  isLast,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { unit } = service;
  const range = t('prices.range', {
    low: format.unitPrice(service.unitPriceLow, unit),
    high: format.unitPrice(service.unitPriceHigh, unit),
  });
  const ends = `${isFirst ? 'mt-2 rounded-t-2xl border-t' : ''} ${isLast ? 'mb-2 rounded-b-2xl' : ''}`;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(service)}
      className={`border-x border-b border-border bg-card px-4 py-3 active:opacity-70 ${ends}`}
    >
      <AmountRow
        amount={
          <Amount tone={myPrice ? 'accent' : 'default'}>
            {format.unitPrice((myPrice ?? service).unitPriceMid, unit)}
          </Amount>
        }
      >
        <Text weight="medium">{service.label[format.language]}</Text>
      </AmountRow>
      <View className="flex-row gap-3">
        <Text size="sm" tone={myPrice ? 'accent' : 'muted'} className="flex-1">
          {myPrice ? t('prices.mine.title') : range}
        </Text>
        <Text size="sm" tone="muted">
          {unit === 'lump' ? format.unit(unit) : `/ ${format.unit(unit)}`}
        </Text>
      </View>
    </Pressable>
  );
}

export const ServiceRow = memo(PressableService);
