import type { Row } from 'write-excel-file/node';
import type { Chapter } from '../report/Report';

export interface Worksheet {
  rows: Row[];
  /** In characters. */
  widths: number[];
  frozenRows: number;
  orientation?: 'landscape';
}

export interface SheetChapter extends Chapter {
  sheetName: string;
}
