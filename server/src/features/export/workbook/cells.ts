import type { Formatter, Translated } from '@aplomb/core';
import type { CellObject, Row } from 'write-excel-file/node';
import { COLOURS } from '../colours';

export type CellStyle = Omit<CellObject, 'value' | 'type'>;

export const TITLE: CellStyle = {
  fontSize: 16,
  fontWeight: 'bold',
  height: 28,
  alignVertical: 'center',
};
export const HEADER: CellStyle = {
  fontWeight: 'bold',
  textColor: COLOURS.white,
  backgroundColor: COLOURS.primary,
  alignVertical: 'center',
  height: 22,
};
export const BAND: CellStyle = {
  fontWeight: 'bold',
  backgroundColor: COLOURS.band,
  alignVertical: 'center',
};
export const MUTED: CellStyle = { textColor: COLOURS.muted };
export const WRAPPED: CellStyle = { wrap: true, alignVertical: 'top' };
export const RULED: CellStyle = {
  alignVertical: 'top',
  topBorderStyle: 'thin',
  topBorderColor: COLOURS.border,
};
export const TO_FILL_IN: CellStyle = {
  ...RULED,
  backgroundColor: COLOURS.toFillIn,
};

// The spreadsheet supplies its reader's own separators. Only the symbol's place is ours to give.
const EURO_PATTERNS: Translated<(digits: string) => string> = {
  en: digits => `"€"${digits}`,
  fr: digits => `${digits}" €"`,
};

export function moneyFormat({ language }: Formatter): string {
  return EURO_PATTERNS[language]('#,##0.00');
}

/** A sum of nothing shows a dash, since work without a price is not free. */
export function sumFormat(format: Formatter): string {
  const money = moneyFormat(format);
  return `${money};-${money};"–"`;
}

/** As on the screen, a metric figure shows a third decimal where it has one. */
export function figureFormat({ unitSystem }: Formatter): string {
  return unitSystem === 'metric' ? '#,##0.00#' : '#,##0.00';
}

export function unitPriceFormat(format: Formatter): string {
  return EURO_PATTERNS[format.language](figureFormat(format));
}

/** In binary, 2.5 × 19.99 falls just short of 49.975. The inner ROUND puts it back on the half cent. */
export function roundedToCents(expression: string): string {
  return `ROUND(ROUND(${expression},8),2)`;
}

/** One cell merged over several columns. */
export function across(columnSpan: number, cell: CellObject): Row {
  return [{ ...cell, columnSpan }, ...Array<null>(columnSpan - 1).fill(null)];
}

export function addressOnSheet(sheetName: string, address: string): string {
  return `'${sheetName.replaceAll("'", "''")}'!${address}`;
}
