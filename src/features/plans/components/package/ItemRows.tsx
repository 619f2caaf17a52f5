import { isPriced, lineTotal, type LineItem } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Amount, Text, useFormatter } from '../../../../shared/ui';

export function ItemsHeading(): ReactElement {
  const { t } = useTranslation();
  const look = { size: 'xs', weight: 'medium', tone: 'muted' } as const;
  return (
    <View className="flex-row gap-3 rounded-t-2xl border border-border bg-muted px-4 py-2.5">
      <Text {...look} className="flex-1">
        {t('plans.package.designation')}
      </Text>
      <Text {...look}>{t('plans.package.quantity')}</Text>
      <Text {...look} className="w-11">
        {t('plans.package.unit')}
      </Text>
    </View>
  );
}

export function ItemRow({
  item,
  onPress,
}: {
  item: LineItem;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 border-x border-b border-border bg-card px-4 py-2 active:opacity-70"
    >
      <View className="flex-1">
        <Text size="sm">{item.label}</Text>
        {item.working?.basis === 'assumed' && (
          <Text size="xs" tone="warning">
            {t('plans.package.assumed')}
          </Text>
        )}
        {isPriced(item) && (
          <Text size="xs" tone="muted">
            {t('plans.package.inEstimate', {
              amount: format.money(lineTotal(item)),
            })}
          </Text>
        )}
      </View>
      <Amount size="sm">
        {format.number(format.convert.shownQuantity(item.quantity, item.unit))}
      </Amount>
      <Text size="sm" tone="muted" className="w-11">
        {format.unit(item.unit)}
      </Text>
    </Pressable>
  );
}
