import {
  findMyPrice,
  TRADE_NAMES,
  type PricingContext,
  type Service,
} from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCOUNT_SCOPE } from '../../../shared/application/ports/RecordRepository';
import { RECORDS } from '../../../shared/application/tokens';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  Pill,
  Sheet,
  SHOWN_INLINE,
  Text,
  useFormatter,
  useService,
} from '../../../shared/ui';
import { priceSuffix } from '../domain/typedPrices';
import { LevelsTable } from './LevelsTable';
import { MyPriceSheet } from './MyPriceSheet';

interface Props {
  service: Service;
  context: PricingContext;
  onClose: () => void;
}

export function ServiceSheet({
  service,
  context: { book, myPrices },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const records = useService(RECORDS);
  const [isEditing, setIsEditing] = useState(false);
  const removal = useMutation({
    mutationFn: (id: string) =>
      records.edit(ACCOUNT_SCOPE, editor => editor.remove(id)),
    meta: SHOWN_INLINE,
  });
  const { language } = format;
  const myPrice = findMyPrice(service.code, myPrices);

  const footer = (
    <>
      <ErrorNotice error={removal.error} />
      <ButtonRow>
        {myPrice && (
          <Button
            variant="destructive"
            label={t('prices.mine.remove')}
            onPress={() => removal.mutate(myPrice.id)}
          />
        )}
        <Button
          label={t(myPrice ? 'prices.mine.change' : 'prices.mine.set')}
          onPress={() => setIsEditing(true)}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={service.label[language]} onClose={onClose} footer={footer}>
      <View className="flex-row flex-wrap gap-2">
        <Pill label={TRADE_NAMES[service.trade][language]} />
        {myPrice && <Pill tone="accent" label={t('prices.mine.title')} />}
      </View>
      <Text>{service.description[language]}</Text>
      <Text size="sm" weight="medium" tone="muted" className="mt-2">
        {t('prices.pricesIn', { unit: priceSuffix(service.unit, format) })}
      </Text>
      <LevelsTable service={service} myPrice={myPrice} />
      <Text size="xs" tone="muted">
        {myPrice
          ? t('prices.mine.effect')
          : t('prices.national', { date: format.date(book.date, 'month') })}
      </Text>
      {isEditing && (
        <MyPriceSheet
          service={service}
          myPrice={myPrice}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Sheet>
  );
}
