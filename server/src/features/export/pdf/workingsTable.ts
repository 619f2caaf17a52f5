import type { Content, TableCell } from 'pdfmake';
import { COLOURS } from '../colours';
import { linesOf, type Report } from '../report/Report';
import { across } from './blocks';
import { HEADING, RULED } from './styles';

/** An appendix, which keeps the sums out of the line table. */
export function workingsTable({ chapters, words }: Report): Content {
  const rows = linesOf(chapters).flatMap(
    ({ reference, label, working }): TableCell[][] =>
      working
        ? [
            [
              { text: reference, color: COLOURS.muted, noWrap: true },
              label,
              working,
            ],
          ]
        : [],
  );
  if (rows.length === 0) {
    return [];
  }
  return {
    marginTop: 18,
    fontSize: 8,
    layout: { ...RULED, paddingTop: () => 3, paddingBottom: () => 2 },
    table: {
      widths: [30, 140, 313],
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [
        across(3, { ...HEADING, text: words.workings, marginBottom: 3 }),
        ...rows,
      ],
    },
  };
}
