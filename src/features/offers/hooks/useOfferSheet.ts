import { groupByTrade, TRADES, type Offer, type Trade } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCheckedForm,
  useEstimateParts,
  useFormatter,
  useOpenProject,
  useService,
  type CheckedForm,
} from '../../../shared/ui';
import { DeleteOfferUseCase } from '../application/DeleteOfferUseCase';
import {
  SaveOfferUseCase,
  type QuoteChoice,
} from '../application/SaveOfferUseCase';
import {
  toTypedOffer,
  typedOfferSchema,
  type OfferFields,
  type TypedOffer,
} from '../domain/typedOffer';

export interface OfferSheetViewModel {
  form: CheckedForm<TypedOffer, OfferFields>;
  /** The estimate's trades, and any other that is ticked. */
  listedTrades: Trade[];
  toggleTrade: (trade: Trade) => void;
  quoteName?: string;
  chooseQuote: (quote: QuoteChoice) => void;
  hasUnsavedInput: boolean;
  save: () => void;
  remove: (offer: Offer) => void;
}

interface Options {
  /** Absent for a new offer. */
  offer?: Offer;
  onSaved: (offerId: string) => void;
  onClose: () => void;
}

function nameOf(quote: QuoteChoice, offer?: Offer): string | undefined {
  if (quote === 'removed') {
    return undefined;
  }
  return quote === 'unchanged' ? offer?.fileName : quote.name;
}

export function useOfferSheet({
  offer,
  onSaved,
  onClose,
}: Options): OfferSheetViewModel {
  const { t } = useTranslation();
  const format = useFormatter();
  const project = useOpenProject();
  const estimate = useEstimateParts();
  const saveOffer = useService(SaveOfferUseCase);
  const deleteOffer = useService(DeleteOfferUseCase);
  const [estimateTrades] = useState(() =>
    groupByTrade(estimate).map(group => group.trade),
  );
  const [quote, chooseQuote] = useState<QuoteChoice>('unchanged');
  const removal = useMutation({
    mutationFn: (unwanted: Offer) => deleteOffer.execute(unwanted),
    onSettled: onClose,
  });

  const blank = {
    contractor: '',
    date: formatISO(new Date(), { representation: 'date' }),
    trades: estimateTrades,
    amounts: {},
  };
  const [schema] = useState(() =>
    typedOfferSchema(t('offers.mistakes', { returnObjects: true })),
  );
  const form = useCheckedForm(schema, toTypedOffer(offer ?? blank, format));
  const ticked = form.watch('trades');

  return {
    form,
    listedTrades: TRADES.filter(
      trade => estimateTrades.includes(trade) || ticked.includes(trade),
    ),
    toggleTrade: toggled => {
      const trades = TRADES.filter(trade =>
        trade === toggled ? !ticked.includes(trade) : ticked.includes(trade),
      );
      form.setValue('trades', trades, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    },
    quoteName: nameOf(quote, offer),
    chooseQuote,
    hasUnsavedInput: form.isDirty || quote !== 'unchanged',
    save: form.submitWith(async fields => {
      onSaved(
        await saveOffer.execute(project.id, { opened: offer, fields, quote }),
      );
      onClose();
    }),
    remove: removal.mutate,
  };
}
