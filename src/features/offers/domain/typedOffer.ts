import {
  divideToCents,
  offerAmountSchema,
  offerSchema,
  TRADES,
  tradeSchema,
  type Formatter,
  type Offer,
  type Trade,
} from '@aplomb/core';
import { z } from 'zod';
import {
  numberField,
  optionalTextField,
} from '../../../shared/ui/forms/fields';
import { parseTypedDate, toTypedDate } from './typedDate';

/** "0" is for amounts typed without VAT. */
export const VAT_PERCENTS = ['0', '5.5', '10', '20'] as const;
export const PRICINGS = ['byTrade', 'lumpSum'] as const;

export type OfferFields = Pick<
  Offer,
  | 'contractor'
  | 'date'
  | 'trades'
  | 'amounts'
  | 'lumpSum'
  | 'removedVatPercent'
  | 'note'
>;

export interface TypedOffer {
  contractor: string;
  date: string;
  trades: Trade[];
  pricing: (typeof PRICINGS)[number];
  vatPercent: (typeof VAT_PERCENTS)[number];
  amounts: Partial<Record<Trade, string>>;
  lumpSum: string;
  note: string;
}

/** What is said of the mistakes that only this form can hold. */
type Messages = Record<'badDate' | 'noTrade' | 'noAmount', string>;

export function toTypedOffer(
  offer: OfferFields,
  format: Formatter,
): TypedOffer {
  return {
    contractor: offer.contractor,
    date: toTypedDate(offer.date),
    trades: offer.trades,
    pricing: offer.lumpSum === undefined ? 'byTrade' : 'lumpSum',
    vatPercent: '0',
    amounts: Object.fromEntries(
      TRADES.map(trade => [trade, format.forInput(offer.amounts[trade])]),
    ),
    lumpSum: format.forInput(offer.lumpSum),
    note: offer.note ?? '',
  };
}

/** The form keeps the text of the fields that it hides, which must neither count nor be checked. */
function withoutHiddenAmounts(typed: TypedOffer): TypedOffer {
  if (typed.pricing === 'lumpSum') {
    return { ...typed, amounts: {} };
  }
  return {
    ...typed,
    lumpSum: '',
    amounts: Object.fromEntries(
      typed.trades.map(trade => [trade, typed.amounts[trade]]),
    ),
  };
}

export function typedOfferSchema(
  messages: Messages,
): z.ZodType<OfferFields, TypedOffer> {
  const amount = numberField(offerAmountSchema.min(0.01).optional());
  const fields = z
    .object({
      contractor: offerSchema.shape.contractor,
      date: z
        .string()
        .transform(parseTypedDate)
        .pipe(z.string(messages.badDate)),
      trades: z.array(tradeSchema).min(1, messages.noTrade),
      pricing: z.enum(PRICINGS),
      vatPercent: z.enum(VAT_PERCENTS).transform(Number),
      amounts: z.partialRecord(tradeSchema, amount),
      lumpSum: amount,
      note: optionalTextField(offerSchema.shape.note),
    })
    .refine(
      ({ amounts, lumpSum }) =>
        [lumpSum, ...Object.values(amounts)].some(Boolean),
      { path: ['pricing'], error: messages.noAmount },
    );

  return z
    .transform(withoutHiddenAmounts)
    .pipe(fields)
    .transform(
      ({ contractor, date, trades, vatPercent, amounts, lumpSum, note }) => {
        const withoutVat = (typed: number): number =>
          divideToCents(typed, (100 + vatPercent) / 100);
        const quoted = Object.entries(amounts).flatMap(([trade, typed]) =>
          typed ? [[trade, withoutVat(typed)]] : [],
        );
        return {
          contractor,
          date,
          trades,
          note,
          amounts: Object.fromEntries(quoted),
          lumpSum: lumpSum && withoutVat(lumpSum),
          ...(vatPercent > 0 && { removedVatPercent: vatPercent }),
        };
      },
    );
}
