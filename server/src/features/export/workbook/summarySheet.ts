import type { Row } from 'write-excel-file/node';
import { COLOURS } from '../colours';
import type { Report } from '../report/Report';
import { joinWithDots } from '../text';
import {
  across,
  addressOnSheet,
  HEADER,
  MUTED,
  RULED,
  sumFormat,
  TITLE,
  TO_FILL_IN,
  WRAPPED,
  type CellStyle,
} from './cells';
import { CHAPTER_TOTAL_ADDRESS } from './chapterSheet';
import { bidTotalRows, estimateTotalRows } from './totalRows';
import type { SheetChapter, Worksheet } from './Worksheet';

const WIDTHS = [46, 14, 24];

function paragraph(value: string, style: CellStyle = {}): Row {
  return across(WIDTHS.length, { ...WRAPPED, ...style, value });
}

function headingRows(report: Report): Row[] {
  const { words, city, author, company } = report;
  return [
    [{ ...TITLE, value: report.projectName }],
    paragraph(joinWithDots([report.title, report.date]), {
      fontWeight: 'bold',
      textColor: COLOURS.primary,
    }),
    ...(city ? [paragraph(city, MUTED)] : []),
    paragraph(`${words.author} ${joinWithDots([author, company])}`, MUTED),
    [],
  ];
}

function contractorRows({ words }: Report): Row[] {
  const fields = words.bid.contractorFields.map((value): Row => [
    { ...RULED, value },
    // As text, so that a phone number keeps its leading zero.
    ...across(2, { ...TO_FILL_IN, type: String, format: '@' }),
  ]);
  return [...fields, []];
}

function chapterRow(chapter: SheetChapter, { format }: Report): Row {
  return [
    { ...RULED, ...WRAPPED, value: chapter.name },
    RULED,
    {
      ...RULED,
      format: sumFormat(format),
      formula: addressOnSheet(chapter.sheetName, CHAPTER_TOTAL_ADDRESS),
      value: chapter.subtotal ?? 0,
    },
  ];
}

function closingRows(report: Report): Row[] {
  const bold: CellStyle = { fontWeight: 'bold' };
  return [
    [],
    paragraph(report.words[report.kind].notes, bold),
    ...report.notes.map(note => paragraph(`• ${note}`)),
    [],
    paragraph(report.caveat, bold),
    ...(report.kind === 'estimate'
      ? [paragraph(report.disclaimer, MUTED)]
      : []),
  ];
}

export function summarySheet(
  chapters: SheetChapter[],
  report: Report,
): Worksheet {
  const { words } = report;
  const top: Row[] = [
    ...headingRows(report),
    ...(report.kind === 'bid' ? contractorRows(report) : []),
    [
      { ...HEADER, value: words[report.kind].chapter },
      HEADER,
      { ...HEADER, align: 'right', value: words.amount },
    ],
  ];
  const list =
    chapters.length > 0
      ? chapters.map(chapter => chapterRow(chapter, report))
      : [paragraph(words.noLines, MUTED)];
  const lastListRow = top.length + list.length;
  const sum = `SUM(C${top.length + 1}:C${lastListRow})`;
  const totals =
    report.kind === 'estimate'
      ? estimateTotalRows(report, sum, lastListRow + 1)
      : bidTotalRows(report, sum, lastListRow + 1);
  return {
    rows: [...top, ...list, ...totals, ...closingRows(report)],
    widths: WIDTHS,
    frozenRows: 2,
  };
}
