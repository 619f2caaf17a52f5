import { CONTINGENCY_RATE } from '@aplomb/core';
import type { Content, TableCell } from 'pdfmake';
import { COLOURS } from '../colours';
import type { Chapter, EstimateReport } from '../report/Report';
import { amountText } from './amountText';
import { headed, notesBlock, panel, titleBlock } from './blocks';
import { chapterTable } from './chapterTable';
import { coverPicture, renderingPages } from './pictures';
import { FIGURE, HEADING, RULED, SMALL } from './styles';
import { workingsTable } from './workingsTable';

const BAR_WIDTH = 100;

function headline({ totals, words, format, caveat }: EstimateReport): Content {
  const perSurface =
    totals.pricePerM2 === undefined
      ? []
      : {
          text: format.pricePerUnit(totals.pricePerM2, 'm2'),
          fontSize: 13,
          marginTop: 12,
        };
  return panel(COLOURS.primaryTint, {
    columns: [
      [
        { text: words.total, color: COLOURS.muted },
        {
          text: format.money(totals.total),
          fontSize: 24,
          bold: true,
          lineHeight: 1,
          marginTop: 1,
        },
      ],
      {
        ...FIGURE,
        width: 'auto',
        stack: [
          { text: caveat, bold: true, color: COLOURS.primary },
          perSurface,
        ],
      },
    ],
  });
}

function shareBar(share: number): Content {
  const bar = {
    type: 'line',
    x1: 0,
    y1: 6,
    y2: 6,
    lineWidth: 4,
    lineCap: 'round',
  } as const;
  return {
    canvas: [
      { ...bar, x2: BAR_WIDTH, lineColor: COLOURS.band },
      { ...bar, x2: BAR_WIDTH * share, lineColor: COLOURS.primary },
    ],
  };
}

function summaryRow(chapter: Chapter, report: EstimateReport): TableCell[] {
  const share = chapter.subtotal && chapter.subtotal / report.totals.subtotal;
  return [
    { text: chapter.reference, bold: true, color: COLOURS.primary },
    chapter.name,
    share ? shareBar(share) : '',
    {
      ...FIGURE,
      text: share ? report.format.percent(share) : '',
      color: COLOURS.muted,
    },
    { ...FIGURE, text: amountText(chapter.subtotal, report) },
  ];
}

function summary(report: EstimateReport): Content {
  const { chapters, words } = report;
  return [
    { ...HEADING, text: words.estimate.summary, margin: [0, 22, 0, 4] },
    {
      layout: RULED,
      table: {
        widths: [18, 225, BAR_WIDTH, 34, 90],
        body: chapters.map(chapter => summaryRow(chapter, report)),
      },
    },
  ];
}

function totalsBlock({
  totals,
  words,
  format,
  leftToPrice,
}: EstimateReport): Content {
  const row = (label: string, figure: string, style = {}): TableCell[] => [
    { ...style, text: label },
    { ...style, ...FIGURE, text: figure },
  ];
  const body = [
    row(words.subtotal, format.money(totals.subtotal)),
    row(
      `${words.estimate.contingency} (${format.percent(CONTINGENCY_RATE)})`,
      format.money(totals.contingency),
    ),
    row(words.total, format.money(totals.total), {
      fontSize: 11,
      bold: true,
      fillColor: COLOURS.primaryTint,
    }),
  ];
  if (totals.pricePerM2 !== undefined) {
    body.push(
      row(
        words.estimate.pricePer(format.unit('m2')),
        format.unitPrice(totals.pricePerM2, 'm2'),
        { color: COLOURS.muted },
      ),
    );
  }
  return {
    unbreakable: true,
    margin: [259, 10, 0, 0],
    stack: [
      { layout: RULED, table: { widths: ['*', 'auto'], body } },
      leftToPrice
        ? {
            ...SMALL,
            text: leftToPrice,
            color: COLOURS.warning,
            margin: [4, 6, 0, 0],
          }
        : [],
    ],
  };
}

function disclaimerBlock({ caveat, disclaimer }: EstimateReport): Content {
  return {
    marginTop: 14,
    stack: [
      panel(COLOURS.band, [
        { text: caveat, bold: true, marginBottom: 3 },
        { ...SMALL, text: disclaimer, lineHeight: 1.2 },
      ]),
    ],
  };
}

function figures(report: EstimateReport): Content {
  const { chapters, words } = report;
  if (chapters.length === 0) {
    return [headed(words.summary, words.noLines), totalsBlock(report)];
  }
  return [
    summary(report),
    totalsBlock(report),
    {
      // With its photo, the summary makes a full first page.
      pageBreak: report.cover ? 'before' : undefined,
      stack: chapters.map(chapter => chapterTable(chapter, report)),
    },
  ];
}

export function estimatePages(report: EstimateReport): Content {
  return [
    titleBlock(report),
    coverPicture(report),
    headline(report),
    figures(report),
    { unbreakable: true, stack: [notesBlock(report), disclaimerBlock(report)] },
    renderingPages(report),
    workingsTable(report),
  ];
}
