import {
  hasPricesOutOfOrder,
  QUALITIES,
  type Service,
  type ThreePrices,
} from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, Notice, Text, useFormatter } from '../../../shared/ui';
import { useMyPriceForm } from '../hooks/useMyPriceForm';
import { PriceField } from './PriceField';

interface Props {
  service: Service;
  myPrice?: ThreePrices;
  onClose: () => void;
}

export function MyPriceSheet({
  service,
  myPrice,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const form = useMyPriceForm(service, myPrice, onClose);
  return (
    <FormSheet
      title={t('prices.mine.title')}
      form={form}
      onSave={form.save}
      onClose={onClose}
    >
      <Text weight="semibold">{service.label[language]}</Text>
      <Text size="sm" tone="muted">
        {t('prices.mine.hint')}
      </Text>
      {QUALITIES.map(level => (
        <PriceField
          key={level}
          control={form.control}
          name={level}
          level={level}
          unit={service.unit}
          preview={form.preview}
        />
      ))}
      {form.preview && hasPricesOutOfOrder(form.preview) && (
        <Notice message={t('prices.outOfOrder')} />
      )}
    </FormSheet>
  );
}
