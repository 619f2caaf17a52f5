import {
  boxAround,
  heightOf,
  isOnSameRow,
  overlapOf,
  widthOf,
} from '../../../shared/documents/Box';
import type { TextLine } from '../../../shared/documents/TextLine';
import { findArea } from './areas';
import { isFitting, isTotal, roomTypeOf } from './roomWords';

export interface TableRow extends TextLine {
  cells: [name: TextLine, area: TextLine];
  columnUnit: string;
}

/** In heights of the text. */
const WIDEST_ROW_GAP = 2.5;
const WORD = /\p{L}.?\p{L}/u;
const BARE_FIGURE = /^\d{1,4}([.,]\d{1,2})?$/;
const UNIT_HEADING = /^[^\d]*?(m[2?*"]|sq\.? ?ft|ft2|\bsf\b)\)?$/i;
const FRENCH_HEADING = /^(surfaces?|superficie)\b\D*$/i;

function isInColumn(first: TextLine, second: TextLine): boolean {
  return widthOf(overlapOf(first, second)) > 0;
}

/** What a cell lacks to be an area: nothing, or the unit at the head of its column. Other cells give undefined. */
function columnUnitOf(
  cell: TextLine,
  headings: TextLine[],
): string | undefined {
  if (!BARE_FIGURE.test(cell.text)) {
    const area = findArea(cell.text);
    return area && !WORD.test(area.before) ? '' : undefined;
  }
  const heading = headings.findLast(
    line => line.top < cell.top && isInColumn(line, cell),
  );
  return heading && (UNIT_HEADING.exec(heading.text)?.[1] ?? 'm2');
}

function toRow(
  cell: TextLine,
  columnUnit: string,
  lines: TextLine[],
): TableRow[] {
  const [nearest, second] = lines
    .filter(line => line.right <= cell.left && isOnSameRow(line, cell))
    .filter(line => WORD.test(line.text) && !findArea(line.text))
    .sort((a, b) => b.right - a.right);
  // A column of levels or finishes may stand between the names and the areas.
  const name =
    nearest &&
    second &&
    isFitting(nearest.text) &&
    !isTotal(nearest.text) &&
    roomTypeOf(second.text)
      ? second
      : nearest;
  return name
    ? [
        {
          ...cell,
          ...boxAround(name, cell),
          text: `${name.text} : ${cell.text} ${columnUnit}`,
          columnUnit,
          cells: [name, cell],
        },
      ]
    : [];
}

function areNeighbours(first: TableRow, second: TableRow): boolean {
  const gap = -heightOf(overlapOf(first, second));
  return (
    !isOnSameRow(first, second) &&
    gap < heightOf(first) * WIDEST_ROW_GAP &&
    first.cells.every(cell =>
      second.cells.some(other => isInColumn(cell, other)),
    )
  );
}

/** The rows of tables of areas. One name level with one area is no table: they may be in two rooms. */
export function findTableRows(lines: TextLine[]): TableRow[] {
  const headings = lines.filter(
    ({ text }) => UNIT_HEADING.test(text) || FRENCH_HEADING.test(text),
  );
  const rows = lines.flatMap(cell => {
    const unit = columnUnitOf(cell, headings);
    return unit === undefined ? [] : toRow(cell, unit, lines);
  });
  const firstColumns = rows.filter(
    row =>
      !rows.some(
        other => other.cells[0] === row.cells[0] && other.right < row.right,
      ),
  );
  return firstColumns.filter(row =>
    firstColumns.some(other => areNeighbours(row, other)),
  );
}
