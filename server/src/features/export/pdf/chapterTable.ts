import type { RichBlock } from '@aplomb/core';
import type { Content, CustomTableLayout, TableCell } from 'pdfmake';
import type { ContentStack, ContentText } from 'pdfmake/interfaces';
import { COLOURS } from '../colours';
import type { Chapter, Report, ReportLine, Section } from '../report/Report';
import { amountText } from './amountText';
import { blankBox } from './blocks';
import { FIGURE, HEADING, RULED, SMALL } from './styles';

const PRICE_WIDTH = 58;
const TOTAL_WIDTH = 68;
/** With their padding these fill the page. The first has no width, and only ties rows together. */
const WIDTHS = [0, 30, 207, 41, 55, PRICE_WIDTH, TOTAL_WIDTH];
const HEADER_ROWS = 2;

const LAYOUT: CustomTableLayout = {
  ...RULED,
  hLineColor: index => (index === 1 ? COLOURS.primary : COLOURS.border),
  paddingLeft: column => (column === 0 ? 0 : 4),
  paddingRight: column => (column === 0 ? 0 : 4),
};

/** One cell over several columns. pdfmake wants an empty cell for each one that it covers. */
function across(
  colSpan: number,
  cell: ContentText | ContentStack,
): TableCell[] {
  return [
    { ...cell, colSpan },
    ...Array.from({ length: colSpan - 1 }, () => ({})),
  ];
}

function headerRows(chapter: Chapter, report: Report): TableCell[][] {
  const { words } = report;
  return [
    [
      '',
      { ...HEADING, text: chapter.reference, color: COLOURS.primary },
      ...across(3, { ...HEADING, text: chapter.name }),
      ...across(2, {
        ...HEADING,
        ...FIGURE,
        text: amountText(chapter.subtotal, report),
      }),
    ],
    [
      '',
      ...[words.reference, words.work, words.quality].map(text => ({
        ...SMALL,
        text,
      })),
      ...[words.quantity, words.unitPrice, words.lineTotal].map(text => ({
        ...SMALL,
        ...FIGURE,
        text,
      })),
    ],
  ];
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

function workCell(line: ReportLine): TableCell {
  const details = [
    { ...SMALL, text: line.description },
    {
      ...SMALL,
      text: line.brand ?? '',
      color: COLOURS.text,
    },
    { ...SMALL, text: line.price?.caution ?? '', color: COLOURS.warning },
  ];
  return [
    { text: line.label, bold: true },
    ...details.filter(detail => detail.text),
  ];
}

function priceCells({ price, unit }: ReportLine, report: Report): TableCell[] {
  if (report.kind === 'bid') {
    return [blankBox(PRICE_WIDTH), blankBox(TOTAL_WIDTH)];
  }
  const total = { ...FIGURE, text: amountText(price?.total, report) };
  return price
    ? [{ ...FIGURE, text: report.format.unitPrice(price.perUnit, unit) }, total]
    : ['', { ...total, color: COLOURS.warning }];
}

function lineRow(line: ReportLine, report: Report): TableCell[] {
  return [
    '',
    { ...SMALL, text: line.reference, noWrap: true, marginTop: 1 },
    workCell(line),
    { text: line.quality },
    { ...FIGURE, text: report.format.quantity(line.quantity, line.unit) },
    ...priceCells(line, report),
  ];
}

function sectionRows(section: Section, report: Report): TableCell[][] {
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
  const description: TableCell[] = [
    '',
    '',
    ...across(5, { stack: section.description.map(richBlock), fontSize: 8.5 }),
  ];
  return [
    heading,
    ...(section.description.length > 0 ? [description] : []),
    ...section.lines.map(line => lineRow(line, report)),
  ];
}

/** A zone or a trade. Its name and the column headings come again on each page that it runs to. */
export function chapterTable(chapter: Chapter, report: Report): Content {
  return {
    marginTop: 18,
    layout: LAYOUT,
    table: {
      widths: [...WIDTHS],
      headerRows: HEADER_ROWS,
      keepWithHeaderRows: 2,
      dontBreakRows: true,
      body: [
        ...headerRows(chapter, report),
        ...chapter.sections.flatMap(section => sectionRows(section, report)),
      ],
    },
  };
}
