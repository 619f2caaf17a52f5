import type { Content, TableCell } from 'pdfmake';
import type { ContentStack, ContentText } from 'pdfmake/interfaces';
import { COLOURS } from '../colours';
import type { Report } from '../report/Report';
import { joinWithDots } from '../text';
import { CONTENT_WIDTH, HEADING, SMALL } from './styles';

const AUTHOR_WIDTH = 160;
const GAP = 20;
const PANEL_PADDING = 14;

/** What the document is, for which project, and who made it when. */
export function titleBlock(report: Report): Content {
  const { words, format } = report;
  return {
    columnGap: GAP,
    marginBottom: 18,
    columns: [
      {
        width: CONTENT_WIDTH - GAP - AUTHOR_WIDTH,
        stack: [
          {
            text: report.title.toUpperCase(),
            bold: true,
            color: COLOURS.primary,
            characterSpacing: 0.6,
          },
          {
            text: report.projectName,
            fontSize: 23,
            bold: true,
            lineHeight: 1,
            margin: [0, 4],
          },
          {
            text: joinWithDots([report.city, format.surface(report.surfaceM2)]),
            fontSize: 10.5,
            color: COLOURS.muted,
          },
        ],
      },
      {
        width: AUTHOR_WIDTH,
        alignment: 'right',
        lineHeight: 1.25,
        stack: [
          { ...SMALL, text: words.author },
          { text: report.author, fontSize: 10.5, bold: true },
          report.company ?? [],
          { text: report.date, color: COLOURS.muted },
        ],
      },
    ],
  };
}

/** A heading, which a page break never parts from what follows it. */
export function headed(heading: string, content: Content): Content {
  return {
    unbreakable: true,
    marginTop: 22,
    stack: [{ ...HEADING, text: heading, marginBottom: 6 }, content],
  };
}

export function panel(fillColor: string, content: Content): Content {
  return {
    layout: 'noBorders',
    unbreakable: true,
    table: {
      widths: [CONTENT_WIDTH],
      body: [[{ stack: [content], fillColor, margin: [PANEL_PADDING, 10] }]],
    },
  };
}

export function notesBlock({ kind, words, notes }: Report): Content {
  return headed(words[kind].notes, {
    ul: notes.map(text => ({ text, marginBottom: 3 })),
    markerColor: COLOURS.primary,
  });
}

/** A box for the contractor to write in. */
export function blankBox(width: number, height = 18): Content {
  return {
    canvas: [
      {
        type: 'rect',
        x: 0,
        y: 0,
        w: width,
        h: height,
        r: 3,
        color: COLOURS.toFillIn,
        lineColor: COLOURS.muted,
        lineWidth: 0.25,
      },
    ],
  };
}

/** One cell over several columns. pdfmake wants an empty cell for each one that it covers. */
export function across(
  colSpan: number,
  cell: ContentText | ContentStack,
): TableCell[] {
  return [
    { ...cell, colSpan },
    ...Array.from({ length: colSpan - 1 }, () => ({})),
  ];
}
