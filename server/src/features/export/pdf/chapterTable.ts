import type { Content, CustomTableLayout, TableCell } from 'pdfmake';
import { COLOURS } from '../colours';
import type { Chapter, Report } from '../report/Report';
import { amountText } from './amountText';
import { across } from './blocks';
import { COLUMN_WIDTHS, sectionRows, type ChapterRow } from './sectionRows';
import { FIGURE, HEADING, SMALL } from './styles';

function layoutOf(rows: ChapterRow[]): CustomTableLayout {
  const isJoinedAbove = (row: number): boolean =>
    rows[row]?.isContinuation ?? false;
  const sidePadding = (column: number): number => (column === 0 ? 0 : 4);
  return {
    hLineWidth: row => (row === 0 || isJoinedAbove(row) ? 0 : 0.5),
    hLineColor: row => (row === 1 ? COLOURS.primary : COLOURS.border),
    vLineWidth: () => 0,
    paddingTop: row => (isJoinedAbove(row) ? 0 : 5),
    paddingBottom: row => (isJoinedAbove(row + 1) ? 0 : 4),
    paddingLeft: sidePadding,
    paddingRight: sidePadding,
  };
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

/** A zone or a trade. Its name and the column headings come again on each page that it runs to. */
export function chapterTable(chapter: Chapter, report: Report): Content {
  const header = headerRows(chapter, report).map(cells => ({ cells }));
  const rows = [
    ...header,
    ...chapter.sections.flatMap(section => sectionRows(section, report)),
  ];
  return {
    marginTop: 18,
    layout: layoutOf(rows),
    table: {
      widths: [...COLUMN_WIDTHS],
      headerRows: header.length,
      keepWithHeaderRows: 2,
      dontBreakRows: true,
      body: rows.map(row => row.cells),
    },
  };
}
