import { TRADES } from '@aplomb/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  ChoiceSheet,
  FormField,
  Segmented,
  SelectField,
  Text,
  useFormatter,
} from '../../../shared/ui';
import { PRICINGS, VAT_PERCENTS } from '../domain/typedOffer';
import type { OfferSheetViewModel } from '../hooks/useOfferSheet';
import { useTradeNames } from '../hooks/useTradeNames';

export function OfferAmountFields({
  sheet: { form, listedTrades, toggleTrade },
}: {
  sheet: OfferSheetViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const nameOf = useTradeNames();
  const [isAddingTrade, setIsAddingTrade] = useState(false);
  const [trades, pricing, vatPercent] = form.watch([
    'trades',
    'pricing',
    'vatPercent',
  ]);
  const amountInput = {
    control: form.control,
    alsoChecks: 'pricing',
    inputMode: 'decimal',
    suffix: t(
      vatPercent === '0' ? 'offers.form.netEuros' : 'offers.form.grossEuros',
    ),
  } as const;
  const otherTrades = TRADES.filter(trade => !listedTrades.includes(trade)).map(
    value => ({ value, label: nameOf(value) }),
  );
  const vatChoices = VAT_PERCENTS.map(value => ({
    value,
    label:
      value === '0'
        ? t('offers.form.withoutVat')
        : t('offers.form.withVat', {
            rate: format.percent(Number(value) / 100),
          }),
  }));

  return (
    <>
      <Segmented
        label={t('offers.form.pricing')}
        choices={PRICINGS.map(value => ({
          value,
          label: t(`offers.form.pricings.${value}`),
        }))}
        selected={pricing}
        onSelect={value =>
          form.setValue('pricing', value, { shouldDirty: true })
        }
      />
      <Text size="sm" weight="medium">
        {t(`offers.form.trades.${pricing}`)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {listedTrades.map(trade => (
          <Chip
            key={trade}
            role="checkbox"
            label={nameOf(trade)}
            isSelected={trades.includes(trade)}
            onPress={() => toggleTrade(trade)}
          />
        ))}
        {otherTrades.length > 0 && (
          <Chip
            label={`+ ${t('offers.form.addTrade')}`}
            onPress={() => setIsAddingTrade(true)}
          />
        )}
      </View>
      <SelectField
        label={t('offers.form.vat')}
        choices={vatChoices}
        selected={vatPercent}
        onSelect={value =>
          form.setValue('vatPercent', value, { shouldDirty: true })
        }
      />
      {pricing === 'lumpSum' ? (
        <FormField
          {...amountInput}
          name="lumpSum"
          label={t('offers.form.amount')}
        />
      ) : (
        trades.map(trade => (
          <FormField
            key={trade}
            {...amountInput}
            name={`amounts.${trade}`}
            label={t('offers.form.amountFor', { trade: nameOf(trade) })}
            placeholder={t('offers.verdicts.notQuoted')}
          />
        ))
      )}
      {isAddingTrade && (
        <ChoiceSheet
          title={t('offers.form.addTrade')}
          choices={otherTrades}
          onSelect={toggleTrade}
          onClose={() => setIsAddingTrade(false)}
        />
      )}
    </>
  );
}
