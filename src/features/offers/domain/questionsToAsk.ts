import type { Trade } from '@aplomb/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ComparedOffer } from './compareOffers';

/** Quotes commonly hold for three months. */
const USUAL_VALIDITY_DAYS = 90;
const FULL_VAT_PERCENT = 20;

export interface Question {
  topic:
    | 'notQuoted'
    | 'below'
    | 'above'
    | 'notInEstimate'
    | 'lumpSum'
    | 'fullVat'
    | 'expired'
    | 'insurance';
  trades?: Trade[];
  mainWork?: string;
}

export function questionsToAsk(
  { offer, parts }: ComparedOffer,
  today: Date,
): Question[] {
  const questions: Question[] = [];
  for (const { verdict, trades, expected } of parts) {
    if (verdict !== 'within' && verdict !== 'notAsked') {
      questions.push({ topic: verdict, trades, mainWork: expected?.mainWork });
    }
  }
  if (offer.lumpSum !== undefined && offer.trades.length > 1) {
    questions.push({ topic: 'lumpSum' });
  }
  if (offer.removedVatPercent === FULL_VAT_PERCENT) {
    questions.push({ topic: 'fullVat' });
  }
  if (
    differenceInCalendarDays(today, parseISO(offer.date)) > USUAL_VALIDITY_DAYS
  ) {
    questions.push({ topic: 'expired' });
  }
  return [...questions, { topic: 'insurance' }];
}
