import {
  boxAround,
  heightOf,
  isOnSameRow,
  widthOf,
  type Box,
} from '../../../shared/documents/Box';
import { transposed, type Mark } from './Mark';

interface Row {
  box: Box;
  last: Box;
  /** The places of its marks in the sheet's list. */
  members: number[];
}

/** These are in heights of the letters. */
const WIDEST_GAP = 1.4;
const SHORTEST_ROW = 1.4;
/** A capital is at most this many times as tall as the small letter beside it. */
const MOST_UNEVEN = 1.9;
const SMALLEST_LETTER_PIXELS = 6;
/** The stub of a wall has one or two, and the shortest word more. */
const FEWEST_STROKES = 2.8;

function isContinuedBy({ box, last }: Row, mark: Box): boolean {
  const heights = [heightOf(last), heightOf(mark)];
  return (
    isOnSameRow(last, mark) &&
    Math.max(...heights) < Math.min(...heights) * MOST_UNEVEN &&
    heightOf(boxAround(box, mark)) <
      Math.max(heightOf(box), heightOf(mark)) * 1.35
  );
}

/** Strings marks of like size from left to right. Dots and accents are left to the row's margin. */
function stringRows(marks: Box[]): Row[] {
  const rows: Row[] = [];
  let open: Row[] = [];
  const letters = [...marks.entries()].filter(
    ([, mark]) => heightOf(mark) >= SMALLEST_LETTER_PIXELS,
  );
  for (const [place, mark] of letters.sort(([, a], [, b]) => a.left - b.left)) {
    open = open.filter(
      ({ box }) => mark.left - box.right < heightOf(box) * WIDEST_GAP,
    );
    const [host] = open
      .filter(row => isContinuedBy(row, mark))
      .sort((a, b) => b.members.length - a.members.length);
    if (host) {
      host.box = boxAround(host.box, mark);
      host.last = mark;
      host.members.push(place);
    } else {
      const row = { box: mark, last: mark, members: [place] };
      rows.push(row);
      open.push(row);
    }
  }
  return rows;
}

function lengthOf({ box }: Row): number {
  return widthOf(box) / heightOf(box);
}

/** How many strokes a line along the row would cross, on average. */
function strokesOf({ box, members }: Row, marks: Mark[]): number {
  const edges = members.map(place => marks[place]?.leftEdge ?? 0);
  return edges.reduce((sum, edge) => sum + edge) / heightOf(box);
}

/** Where level text stands. Letters also line up across their lines, but in shorter rows than along them. */
export function findRows(marks: Mark[]): Box[] {
  const lengthsAcross = new Map(
    stringRows(marks.map(transposed)).flatMap(column =>
      column.members.map(place => [place, lengthOf(column)] as const),
    ),
  );
  const isAlongText = (row: Row): boolean =>
    row.members.filter(
      place => lengthOf(row) * 2 > (lengthsAcross.get(place) ?? 0),
    ).length >
    row.members.length / 2;
  return stringRows(marks)
    .filter(row => lengthOf(row) > SHORTEST_ROW && isAlongText(row))
    .filter(row => strokesOf(row, marks) >= FEWEST_STROKES)
    .map(row => row.box);
}
