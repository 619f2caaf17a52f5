import type { LineItem } from '@aplomb/core';
import Calculator from 'lucide-react-native/icons/calculator';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../shared/ui';
import { LineSheet } from '../../estimate';
import { useItemPricing } from '../hooks/useItemPricing';

export function PricingFooter({ items }: { items: LineItem[] }): ReactElement {
  const { t } = useTranslation();
  const { unpricedCount, needingPrice, ...pricing } = useItemPricing(items);
  const [typing, setTyping] = useState<LineItem>();
  return (
    <>
      {needingPrice.length > 0 && (
        <Notice
          message={t('plans.pricing.notInBook', { count: needingPrice.length })}
          action={{
            label: t('plans.pricing.type'),
            onPress: () => setTyping(needingPrice[0]),
          }}
        />
      )}
      {unpricedCount > needingPrice.length ? (
        <Button
          icon={Calculator}
          label={t('plans.pricing.price', { count: unpricedCount })}
          isBusy={pricing.isPricing}
          onPress={pricing.price}
        />
      ) : (
        <Button
          variant="secondary"
          icon={Calculator}
          label={t('plans.pricing.openEstimate')}
          onPress={pricing.openEstimate}
        />
      )}
      {typing && (
        <LineSheet line={typing} onClose={() => setTyping(undefined)} />
      )}
    </>
  );
}
