import { offerSchema } from '@aplomb/core';

const DAY_FIRST = /^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4}|\d{2})$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(20\d{2})$/;

/** Reads a date typed day first, as in France and Britain, or in ISO form. Undefined if there is no such day. */
export function parseTypedDate(typed: string): string | undefined {
  const text = typed.trim();
  const [, day, month, year] =
    DAY_FIRST.exec(text) ?? DIGITS_ONLY.exec(text) ?? [];
  const isoDate =
    day && month && year
      ? `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
      : text;
  return offerSchema.shape.date.safeParse(isoDate).data;
}

export function toTypedDate(isoDate: string): string {
  return isoDate.split('-').reverse().join('/');
}
