import {
  boxAround,
  heightOf,
  overlapOf,
  widthOf,
  type Box,
} from '../../../shared/documents/Box';
import type { TextLine } from '../../../shared/documents/TextLine';
import { findArea, type PrintedArea } from './areas';
import { nameAlone, nameOfArea } from './roomName';
import { isTotal } from './roomWords';
import { findTableRows } from './tables';

/** A room's name, its area or both, where a sheet prints them. */
export interface Label {
  name?: string;
  area?: PrintedArea;
  /** The line that prints the area. */
  areaLine?: TextLine;
  /** The unit, if a table prints it only at the head of the column. */
  columnUnit?: string;
  box: Box;
  textHeight: number;
  /** A table lists again the rooms that the drawing shows. */
  isInTable: boolean;
}

/** In heights of the text. */
const WIDEST_LINE_GAP = 1.4;
/** A boxed room number, which OCR passes over, often stands above the area. */
const WIDEST_GAP_ABOVE_AREA = 2.8;
const SHORTEST_LIST = 3;

function isUnder(line: TextLine, above: TextLine, widestGap: number): boolean {
  const shared = overlapOf(line, above);
  return (
    widthOf(shared) > Math.min(widthOf(line), widthOf(above)) / 2 &&
    -heightOf(shared) < Math.min(heightOf(line), heightOf(above)) * widestGap
  );
}

/** Lines that stand one under the other. */
function stacksOf(lines: TextLine[]): TextLine[][] {
  const stacks: TextLine[][] = [];
  let open: { stack: TextLine[]; last: TextLine }[] = [];
  for (const line of lines) {
    const widestGap =
      findArea(line.text)?.before === ''
        ? WIDEST_GAP_ABOVE_AREA
        : WIDEST_LINE_GAP;
    open = open.filter(
      ({ last }) =>
        line.top - last.bottom < heightOf(last) * WIDEST_GAP_ABOVE_AREA,
    );
    const host = open.findLast(({ last }) => isUnder(line, last, widestGap));
    if (host) {
      host.stack.push(line);
      host.last = line;
    } else {
      const stack = [line];
      stacks.push(stack);
      open.push({ stack, last: line });
    }
  }
  return stacks;
}

function textsOf(lines: TextLine[]): string[] {
  return lines.map(line => line.text);
}

function placeOf(lines: Box[]): Pick<Label, 'box' | 'textHeight'> {
  const heights = lines.map(heightOf).sort((a, b) => a - b);
  return {
    box: lines.reduce(boxAround),
    textHeight: heights[Math.floor(heights.length / 2)] ?? 0,
  };
}

function namesOnly(lines: TextLine[]): Omit<Label, 'isInTable'>[] {
  const named = lines.filter(line => nameAlone([line.text]));
  const groups =
    named.length >= SHORTEST_LIST ? named.map(line => [line]) : [lines];
  return groups.flatMap(group => {
    const name = nameAlone(textsOf(group));
    return name ? [{ name, ...placeOf(group) }] : [];
  });
}

/** Each area closes a label, whose name is on the same line or else above it. */
function labelsOf(stack: TextLine[]): Label[] {
  const hasSureArea = stack.some(line => findArea(line.text)?.isSurelyArea);
  const labels: Omit<Label, 'isInTable'>[] = [];
  let above: TextLine[] = [];
  for (const line of stack) {
    const area = findArea(line.text);
    if (area && (area.isSurelyArea || !hasSureArea)) {
      const name =
        nameOfArea([...textsOf(above), area.before]) ?? nameAlone([area.after]);
      labels.push({
        name,
        area,
        areaLine: line,
        ...placeOf([...above, line]),
      });
      above = [];
    } else {
      above.push(line);
    }
  }
  const hasTotal = textsOf(stack).some(isTotal);
  const last = labels.at(-1);
  const trailing = namesOnly(above);
  const [nameBelow] = trailing;
  if (last && nameBelow && labels.length === 1 && !last.name && !hasTotal) {
    return [
      { ...last, name: nameBelow.name, ...placeOf(stack), isInTable: false },
    ];
  }
  const all = [...labels, ...trailing].filter(
    ({ name, area }) => name ?? (area?.isSurelyArea && !hasTotal),
  );
  const isInTable =
    all.length >= SHORTEST_LIST && all.length > stack.length / 2;
  return all.map(label => ({ ...label, isInTable }));
}

/** Pairs the names and areas among a sheet's lines by where they stand. */
export function findLabels(lines: TextLine[]): Label[] {
  const rows = findTableRows(lines);
  const cells = new Set(rows.flatMap(row => row.cells));
  return [
    ...stacksOf(lines.filter(line => !cells.has(line))).flatMap(labelsOf),
    ...rows.flatMap(row =>
      labelsOf([row]).map(label => ({
        ...label,
        areaLine: row.cells[1],
        columnUnit: row.columnUnit,
        isInTable: true,
      })),
    ),
  ];
}
