import type { Ink } from './Ink';

const CELL_PIXELS = 7;
/** As a share of the darkest ink nearby. */
const FAINTEST_KEPT = 0.4;

/** A smaller picture, with one pixel for each cell of the sheet. */
function darkestOfCells({ data, width, height }: Ink): Ink {
  const columns = Math.ceil(width / CELL_PIXELS);
  const rows = Math.ceil(height / CELL_PIXELS);
  const cells = new Uint8ClampedArray(columns * rows);
  for (let y = 0; y < height; y++) {
    const firstCell = Math.floor(y / CELL_PIXELS) * columns;
    for (let x = 0; x < width; x++) {
      const cell = firstCell + Math.floor(x / CELL_PIXELS);
      cells[cell] = Math.max(cells[cell] ?? 0, data[y * width + x] ?? 0);
    }
  }
  return { data: cells, width: columns, height: rows };
}

/** Each pixel takes the darkest of itself and the eight around it. */
function spread({ data, width }: Ink): Uint8ClampedArray {
  const along = (levels: Uint8ClampedArray, step: number): Uint8ClampedArray =>
    levels.map((level, place) =>
      Math.max(levels[place - step] ?? 0, level, levels[place + step] ?? 0),
    );
  return along(along(data, 1), width);
}

/** Wipes pale ink beside darker ink. That frees a letter from tiles, hatching and the blur of its neighbours. */
export function withoutHaze(ink: Ink): Ink {
  const { width, height } = ink;
  const cells = darkestOfCells(ink);
  const nearby = spread(cells);
  const data = ink.data.slice();
  for (let y = 0; y < height; y++) {
    const firstCell = Math.floor(y / CELL_PIXELS) * cells.width;
    for (let x = 0; x < width; x++) {
      const darkest = nearby[firstCell + Math.floor(x / CELL_PIXELS)] ?? 0;
      if ((data[y * width + x] ?? 0) < darkest * FAINTEST_KEPT) {
        data[y * width + x] = 0;
      }
    }
  }
  return { data, width, height };
}
