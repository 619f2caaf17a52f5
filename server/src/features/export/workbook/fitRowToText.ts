import type { Cell, CellObject, Row } from 'write-excel-file/node';

/** In points. */
const LINE_HEIGHT = 14;
const PADDING = 4;
const TALLEST_ROW = 409;

function isStyled(cell: Cell): cell is CellObject {
  return typeof cell === 'object' && cell !== null && !(cell instanceof Date);
}

function countLines(cell: Cell, column: number, widths: number[]): number {
  if (!isStyled(cell) || !cell.wrap || typeof cell.value !== 'string') {
    return 1;
  }
  const width = widths
    .slice(column, column + (cell.columnSpan ?? 1))
    .reduce((sum, each) => sum + each);
  return cell.value
    .split('\n')
    .reduce((count, line) => count + Math.floor(line.length / width) + 1, 0);
}

/** Not every reader grows a row to show its wrapped text, and none does for a merged cell. */
export function fitRowToText(row: Row, widths: number[]): Row {
  const lineCount = Math.max(
    1,
    ...row.map((cell, column) => countLines(cell, column, widths)),
  );
  const height = Math.min(lineCount * LINE_HEIGHT + PADDING, TALLEST_ROW);
  return row.map(cell => (isStyled(cell) ? { height, ...cell } : cell));
}
