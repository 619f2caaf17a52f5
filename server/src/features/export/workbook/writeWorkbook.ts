import { meta } from 'write-excel-file/features';
import writeExcelFile, {
  type FileContent,
  type Sheet,
} from 'write-excel-file/node';
import type { Report } from '../report/Report';
import { chapterSheet } from './chapterSheet';
import { fitRowToText } from './fitRowToText';
import { fitToPageWidth } from './fitToPageWidth';
import { SheetNames } from './SheetNames';
import { summarySheet } from './summarySheet';
import type { Worksheet } from './Worksheet';

function toSheet(
  name: string,
  { rows, widths, frozenRows, orientation }: Worksheet,
): Sheet<FileContent> {
  return {
    sheet: name,
    data: rows.map(row => fitRowToText(row, widths)),
    columns: widths.map(width => ({ width })),
    stickyRowsCount: frozenRows,
    showGridLines: false,
    orientation,
  };
}

export function writeWorkbook(report: Report): Promise<Uint8Array> {
  const names = new SheetNames();
  const summaryName = names.take(report.words.summary);
  const chapters = report.chapters.map(chapter => ({
    ...chapter,
    sheetName: names.take(chapter.name),
  }));
  const sheets = [
    toSheet(summaryName, summarySheet(chapters, report)),
    ...chapters.map(chapter =>
      toSheet(chapter.sheetName, chapterSheet(chapter, report)),
    ),
  ];
  const properties = meta({
    title: `${report.title} - ${report.projectName}`,
    creator: report.author,
  });
  return writeExcelFile(sheets, {
    fontFamily: 'Calibri',
    fontSize: 11,
    features: [properties, fitToPageWidth],
  }).toBuffer();
}
