import type { RichBlock } from '@aplomb/core';
import type { Content, TableCell } from 'pdfmake';
import { COLOURS } from '../colours';
import type { Report, ReportLine, Section } from '../report/Report';
import { splitForRows } from '../text';
import { amountText } from './amountText';
import { across, blankBox } from './blocks';
import { FIGURE, SMALL } from './styles';

const PRICE_WIDTH = 58;
const TOTAL_WIDTH = 68;
/** With their padding these fill the page. The first has no width, and only ties rows together. */
export const COLUMN_WIDTHS = [0, 30, 207, 41, 55, PRICE_WIDTH, TOTAL_WIDTH];

export interface ChapterRow {
  cells: TableCell[];
  /** It carries on the text of the row above, so no rule parts them. */
  isContinuation?: boolean;
}

function richBlock({ kind, spans }: RichBlock): Content {
  const text = spans.map(span => ({
    text: span.text,
    bold: span.isBold || kind === 'heading',
  }));
  return kind === 'bullet'
    ? { ul: [{ text }], markerColor: COLOURS.primary, marginBottom: 2 }
    : { text, marginTop: kind === 'heading' ? 3 : 0, marginBottom: 3 };
}

function descriptionRows(blocks: RichBlock[]): ChapterRow[] {
  return blocks.map((block, index) => ({
    cells: ['', '', ...across(5, { stack: [richBlock(block)], fontSize: 8.5 })],
    isContinuation: index > 0,
  }));
}

/** A line's label and what is said under it, as one cell for each row that it takes. */
function workCells({
  label,
  description,
  brand,
  price,
}: ReportLine): Content[] {
  const parts = description ? splitForRows(description) : [''];
  const remarks = [
    { ...SMALL, text: brand ?? '', color: COLOURS.text },
    { ...SMALL, text: price?.caution ?? '', color: COLOURS.warning },
  ];
  return parts.map((text, index) =>
    [
      ...(index === 0 ? [{ text: label, bold: true }] : []),
      { ...SMALL, text },
      ...(index === parts.length - 1 ? remarks : []),
    ].filter(paragraph => paragraph.text),
  );
}

function priceCells({ price, unit }: ReportLine, report: Report): TableCell[] {
  if (report.kind === 'bid') {
    return [blankBox(PRICE_WIDTH), blankBox(TOTAL_WIDTH)];
  }
  const total = { ...FIGURE, text: amountText(price?.total, report) };
  return price
    ? [
        { ...FIGURE, text: report.format.fineUnitPrice(price.perUnit, unit) },
        total,
      ]
    : ['', { ...total, color: COLOURS.warning }];
}

function lineRows(line: ReportLine, report: Report): ChapterRow[] {
  const [work = '', ...overflow] = workCells(line);
  const cells = [
    '',
    { ...SMALL, text: line.reference, noWrap: true, marginTop: 1 },
    work,
    line.quality,
    { ...FIGURE, text: report.format.quantity(line.quantity, line.unit) },
    ...priceCells(line, report),
  ];
  return [
    { cells },
    ...overflow.map(more => ({
      cells: ['', '', more, ...across(4, { text: '' })],
      isContinuation: true,
    })),
  ];
}

export function sectionRows(section: Section, report: Report): ChapterRow[] {
  const band = { bold: true, fillColor: COLOURS.band };
  const heading: TableCell[] = [
    // Rows that share a cell stay on one page, so a heading is never left alone at the foot.
    { text: '', rowSpan: 2 },
    { ...band, text: section.reference },
    ...across(3, { ...band, text: section.name }),
    ...across(2, {
      ...band,
      ...FIGURE,
      text: amountText(section.subtotal, report),
    }),
  ];
  return [
    { cells: heading },
    ...descriptionRows(section.description),
    ...section.lines.flatMap(line => lineRows(line, report)),
  ];
}
