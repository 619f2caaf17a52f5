import { CONTINGENCY_RATE } from '@aplomb/core';
import type { Row } from 'write-excel-file/node';
import { COLOURS } from '../colours';
import type { BidReport, EstimateReport } from '../report/Report';
import {
  BAND,
  figureFormat,
  moneyFormat,
  roundedToCents,
  RULED,
  sumFormat,
  TO_FILL_IN,
  type CellStyle,
} from './cells';

// The foot of the summary sheet: a label in column A, a rate in B and an amount in C.

const GRAND_TOTAL: CellStyle = {
  fontWeight: 'bold',
  fontSize: 13,
  backgroundColor: COLOURS.primaryTint,
  alignVertical: 'center',
  height: 24,
};

function surfaceRows(
  { surfaceM2, totals, words, format }: EstimateReport,
  totalRow: number,
): Row[] {
  if (!surfaceM2 || totals.pricePerM2 === undefined) {
    return [];
  }
  const unit = format.unit('m2');
  const [total, surface] = [`C${totalRow}`, `C${totalRow + 1}`];
  // The screen rounds the price of a square metre and then converts it, so this does too.
  const m2PerUnit = format.convert.storedQuantity(1, 'm2');
  const formula =
    format.unitSystem === 'metric'
      ? roundedToCents(`${total}/${surface}`)
      : `${roundedToCents(`${total}/${surface}/${m2PerUnit}`)}*${m2PerUnit}`;
  return [
    [
      `${words.surface} (${unit})`,
      null,
      {
        format: figureFormat(format),
        value: format.convert.shownQuantity(surfaceM2, 'm2'),
      },
    ],
    [
      words.estimate.pricePer(unit),
      null,
      {
        format: moneyFormat(format),
        formula,
        value: format.convert.shownPrice(totals.pricePerM2, 'm2'),
      },
    ],
  ];
}

export function estimateTotalRows(
  report: EstimateReport,
  sum: string,
  firstRow: number,
): Row[] {
  const { totals, words, leftToPrice } = report;
  const format = moneyFormat(report.format);
  const [subtotal, rate, contingency] = [
    `C${firstRow}`,
    `B${firstRow + 1}`,
    `C${firstRow + 1}`,
  ];
  return [
    [
      { ...BAND, value: words.subtotal },
      BAND,
      { ...BAND, format, formula: sum, value: totals.subtotal },
    ],
    [
      words.estimate.contingency,
      { format: '0%', value: CONTINGENCY_RATE },
      {
        format,
        formula: roundedToCents(`${subtotal}*${rate}`),
        value: totals.contingency,
      },
    ],
    [
      { ...GRAND_TOTAL, value: words.total },
      GRAND_TOTAL,
      {
        ...GRAND_TOTAL,
        format,
        formula: `${subtotal}+${contingency}`,
        value: totals.total,
      },
    ],
    ...surfaceRows(report, firstRow + 2),
    ...(leftToPrice
      ? [[{ value: leftToPrice, textColor: COLOURS.warning }]]
      : []),
  ];
}

export function bidTotalRows(
  report: BidReport,
  sum: string,
  firstRow: number,
): Row[] {
  const { words } = report;
  const empty = { format: sumFormat(report.format), value: 0 };
  const [total, rate, vat] = [
    `C${firstRow}`,
    `B${firstRow + 1}`,
    `C${firstRow + 1}`,
  ];
  return [
    [
      { ...GRAND_TOTAL, value: words.total },
      GRAND_TOTAL,
      { ...GRAND_TOTAL, ...empty, formula: sum },
    ],
    [
      { ...RULED, value: words.bid.vatRate },
      { ...TO_FILL_IN, type: Number, format: '0.0%' },
      { ...RULED, ...empty, formula: roundedToCents(`${total}*${rate}`) },
    ],
    [
      { ...BAND, value: words.bid.totalWithVat },
      BAND,
      { ...BAND, ...empty, formula: `${total}+${vat}` },
    ],
  ];
}
