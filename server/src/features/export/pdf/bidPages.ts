import { chunk } from '@aplomb/core';
import type { Content, TableCell } from 'pdfmake';
import { COLOURS } from '../colours';
import type { BidReport } from '../report/Report';
import { blankBox, headed, notesBlock, titleBlock } from './blocks';
import { chapterTable } from './chapterTable';
import { CONTENT_WIDTH, FIGURE, RULED, SMALL } from './styles';
import { workingsTable } from './workingsTable';

const FIELD_GAP = 12;
const FIELD_WIDTH = (CONTENT_WIDTH - FIELD_GAP) / 2;
const AMOUNT_WIDTH = 134;

function contractorFields({ words }: BidReport): Content {
  const fields = words.bid.contractorFields.map((text): Content => [
    { ...SMALL, text, marginBottom: 2 },
    blankBox(FIELD_WIDTH, 22),
  ]);
  return headed(
    words.bid.contractor,
    chunk(fields, 2).map(columns => ({
      columns,
      columnGap: FIELD_GAP,
      marginBottom: 6,
    })),
  );
}

function offerSummary({ chapters, words }: BidReport): Content {
  const tradeRows = chapters.map(({ reference, name }): TableCell[] => [
    { text: reference, bold: true, color: COLOURS.primary, marginTop: 3 },
    { text: name, marginTop: 3 },
    blankBox(AMOUNT_WIDTH),
  ]);
  const totalRows = [words.total, words.bid.vat, words.bid.totalWithVat].map(
    (text): TableCell[] => [
      '',
      { ...FIGURE, text, bold: true, marginTop: 3 },
      blankBox(AMOUNT_WIDTH),
    ],
  );
  return headed(words.bid.summary, {
    layout: RULED,
    table: {
      widths: [30, '*', AMOUNT_WIDTH],
      body: [...tradeRows, ...totalRows],
    },
  });
}

export function bidPages(report: BidReport): Content {
  if (report.chapters.length === 0) {
    return [titleBlock(report), report.words.noLines];
  }
  return [
    titleBlock(report),
    contractorFields(report),
    notesBlock(report),
    report.chapters.map(chapter => chapterTable(chapter, report)),
    offerSummary(report),
    workingsTable(report),
  ];
}
