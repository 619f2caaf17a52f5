import type { Offer } from '@aplomb/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  ErrorNotice,
  FormField,
  Notice,
  Sheet,
} from '../../../shared/ui';
import { useOfferSheet } from '../hooks/useOfferSheet';
import { OfferAmountFields } from './OfferAmountFields';
import { QuoteField } from './QuoteField';

interface Props {
  /** Absent for a new offer. */
  offer?: Offer;
  onSaved: (offerId: string) => void;
  onClose: () => void;
}

export function OfferSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useOfferSheet(props);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const { offer, onClose } = props;
  const { control, submitError, formState } = sheet.form;
  const mistake =
    formState.errors.trades?.message ?? formState.errors.pricing?.message;
  const footer = (
    <>
      {mistake ? (
        <Notice tone="destructive" message={mistake} />
      ) : (
        <ErrorNotice error={submitError} />
      )}
      <ButtonRow>
        {offer && (
          <Button
            variant="destructive"
            label={t('common.delete')}
            onPress={() => setIsAskingToDelete(true)}
          />
        )}
        <Button label={t('common.save')} onPress={sheet.save} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title={t(offer ? 'offers.edit' : 'offers.add')}
      hasUnsavedInput={sheet.hasUnsavedInput}
      onClose={onClose}
      footer={footer}
    >
      <FormField
        control={control}
        name="contractor"
        label={t('offers.form.contractor')}
        isRequired
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="date"
        label={t('offers.form.date')}
        hint={t('offers.form.dateOrder')}
        keyboardType="numbers-and-punctuation"
      />
      <OfferAmountFields sheet={sheet} />
      <FormField
        control={control}
        name="note"
        label={t('offers.form.note')}
        multiline
      />
      <QuoteField fileName={sheet.quoteName} onChoose={sheet.chooseQuote} />
      {offer && isAskingToDelete && (
        <ConfirmSheet
          isDestructive
          title={t('offers.delete.title')}
          message={t('offers.delete.message', { contractor: offer.contractor })}
          confirmLabel={t('common.delete')}
          onConfirm={() => sheet.remove(offer)}
          onClose={() => setIsAskingToDelete(false)}
        />
      )}
    </Sheet>
  );
}
