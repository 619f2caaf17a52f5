import type { RichBlock } from '@aplomb/core';
import type { Cell, Row } from 'write-excel-file/node';
import type { Chapter, Report, ReportLine, Section } from '../report/Report';
import { joinWithDots, splitForRows } from '../text';
import {
  across,
  BAND,
  figureFormat,
  HEADER,
  moneyFormat,
  MUTED,
  roundedToCents,
  RULED,
  sumFormat,
  TITLE,
  TO_FILL_IN,
  unitPriceFormat,
  WRAPPED,
  type CellStyle,
} from './cells';
import type { Worksheet } from './Worksheet';

const WIDTHS = [8, 32, 58, 22, 11, 11, 12, 14, 18, 40];
const QUANTITY = 'F';
const UNIT_PRICE = 'H';
const TOTAL = 'I';
const HEADER_ROWS = 2;

/** Where a zone's or trade's total stands: in the frozen rows, so that it stays in view. */
export const CHAPTER_TOTAL_ADDRESS = `${TOTAL}1`;

function descriptionRow(value: string, style: CellStyle = {}): Row {
  return [null, null, { ...WRAPPED, ...style, value }];
}

function richRows({ kind, spans }: RichBlock): Row[] {
  const text = spans.map(span => span.text).join('');
  return splitForRows(kind === 'bullet' ? `• ${text}` : text).map(part =>
    descriptionRow(part, kind === 'heading' ? { fontWeight: 'bold' } : {}),
  );
}

function priceCells(
  { price, unit }: ReportLine,
  row: number,
  { format }: Report,
): Cell[] {
  const product = roundedToCents(`${QUANTITY}${row}*${UNIT_PRICE}${row}`);
  const total = { ...RULED, format: moneyFormat(format) };
  const perUnit = { type: Number, format: unitPriceFormat(format) };
  if (!price) {
    return [
      { ...TO_FILL_IN, ...perUnit },
      {
        ...total,
        type: Number,
        formula: `IF(ISBLANK(${UNIT_PRICE}${row}),"",${product})`,
      },
    ];
  }
  return [
    {
      ...RULED,
      ...perUnit,
      value: format.convert.shownPrice(price.perUnit, unit),
    },
    { ...total, formula: product, value: price.total },
  ];
}

function lineRows(line: ReportLine, row: number, report: Report): Row[] {
  const { kind, format, words } = report;
  const text = { ...RULED, ...WRAPPED };
  const [description, ...overflow] = splitForRows(line.description);
  const isLeftToPrice = kind === 'estimate' && !line.price;
  const caution = isLeftToPrice ? words.estimate.toPrice : line.price?.caution;
  return [
    [
      { ...RULED, ...MUTED, value: line.reference },
      { ...text, value: line.label },
      { ...text, ...MUTED, value: description },
      { ...text, value: line.brand },
      { ...RULED, value: line.quality },
      {
        ...RULED,
        format: figureFormat(format),
        value: format.convert.shownQuantity(line.quantity, line.unit),
      },
      { ...RULED, indent: 1, align: 'left', value: format.unit(line.unit) },
      ...priceCells(line, row, report),
      {
        ...text,
        ...MUTED,
        indent: 1,
        align: 'left',
        value: joinWithDots([caution, line.working]),
      },
    ],
    ...overflow.map(part => descriptionRow(part, MUTED)),
  ];
}

/** SUBTOTAL skips the other subtotals in its range, so no line is counted twice. */
function subtotalCell(
  style: CellStyle,
  rows: { first: number; count: number },
  value: number | undefined,
  { format }: Report,
): Cell {
  const last = rows.first + rows.count - 1;
  return {
    ...style,
    format: sumFormat(format),
    formula: `SUBTOTAL(9,${TOTAL}${rows.first}:${TOTAL}${last})`,
    value: value ?? 0,
  };
}

function sectionRows(section: Section, row: number, report: Report): Row[] {
  const first = row + 1;
  const body = section.description.flatMap(richRows);
  for (const line of section.lines) {
    body.push(...lineRows(line, first + body.length, report));
  }
  const heading: Row = [
    { ...BAND, value: section.reference },
    ...across(7, { ...BAND, value: section.name }),
    section.lines.length > 0
      ? subtotalCell(
          BAND,
          { first, count: body.length },
          section.subtotal,
          report,
        )
      : BAND,
    BAND,
  ];
  return [heading, ...body];
}

function columnHeadings({ words }: Report): Row {
  const figure: CellStyle = { ...HEADER, align: 'right' };
  const afterFigure: CellStyle = { ...HEADER, indent: 1, align: 'left' };
  return [
    ...[
      words.reference,
      words.work,
      words.description,
      words.brand,
      words.quality,
    ].map(value => ({ ...HEADER, value })),
    { ...figure, value: words.quantity },
    { ...afterFigure, value: words.unit },
    { ...figure, value: words.unitPrice },
    { ...figure, value: words.total },
    { ...afterFigure, value: words.remarks },
  ];
}

export function chapterSheet(chapter: Chapter, report: Report): Worksheet {
  const first = HEADER_ROWS + 1;
  const body: Row[] = [];
  for (const section of chapter.sections) {
    body.push(...sectionRows(section, first + body.length, report));
  }
  const title: Row = [
    ...across(8, { ...TITLE, value: chapter.name }),
    subtotalCell(
      { ...TITLE, fontSize: 13 },
      { first, count: body.length },
      chapter.subtotal,
      report,
    ),
  ];
  return {
    rows: [title, columnHeadings(report), ...body],
    widths: WIDTHS,
    frozenRows: HEADER_ROWS,
    orientation: 'landscape',
  };
}
