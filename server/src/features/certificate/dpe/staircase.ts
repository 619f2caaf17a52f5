/** One byte a pixel. JPEG smears colours over an edge but keeps its lightness sharp, and copies are often grey. */
export interface Greys {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A stretch of one shade down a column of pixels. */
interface Bar {
  top: number;
  height: number;
  shade: number;
}

/** Seven bars, each longer than the one above, of which one is enlarged. */
export interface Staircase {
  /** A column of pixels that crosses all seven. */
  x: number;
  enlarged: Bar;
  /** The enlarged bar's place, from 0 at the top. */
  rank: number;
  /** The energy scale is lightest in its yellow middle. The emissions scale darkens all the way down. */
  isLightestInMiddle: boolean;
}

const STEPS = 7;
/** An outline on a large scale is as thick as a bar of a small one, so each is tried as the thinnest bar. */
const THINNEST_BAR_PIXELS = [4, 9] as const;
const JPEG_NOISE = 16;
/** These are multiples of a plain bar's height. */
const PLAIN = { min: 0.7, max: 1.3 };
const ENLARGED = { min: 1.4, max: 3.2 };
const WIDEST_GAP = 1;
const SHORTEST_STEP = 0.25;

function barsDown({ data, width, height }: Greys, x: number): Bar[] {
  const shadeAt = (y: number): number => data[Math.floor(y) * width + x] ?? 0;
  const bars: Bar[] = [];
  let top = 0;
  for (let y = 1; y < height; y++) {
    // A bar's first pixels are blended with what lies above, so its shade is taken from its middle.
    const shade = shadeAt((top + y) / 2);
    if (Math.abs(shadeAt(y) - shade) <= JPEG_NOISE) {
      continue;
    }
    if (y - top >= THINNEST_BAR_PIXELS[0]) {
      bars.push({ top, height: y - top, shade });
    }
    top = y;
  }
  const paper = Math.max(...bars.map(bar => bar.shade));
  return bars.filter(bar => paper - bar.shade > JPEG_NOISE);
}

function lengthFrom({ data, width }: Greys, x: number, bar: Bar): number {
  const row = Math.floor(bar.top + bar.height / 2) * width;
  return data
    .subarray(row + x, row + width)
    .findIndex(shade => Math.abs(shade - bar.shade) > JPEG_NOISE);
}

function toStaircase(
  greys: Greys,
  x: number,
  bars: Bar[],
): Staircase | undefined {
  const usual = bars.map(bar => bar.height).sort((a, b) => a - b)[3] ?? 0;
  const sized = ({ min, max }: typeof PLAIN): Bar[] =>
    bars.filter(({ height }) => height >= usual * min && height <= usual * max);
  const plain = sized(PLAIN);
  const [enlarged] = sized(ENLARGED);
  const isStacked = bars.every(
    (bar, rank) =>
      (bars[rank + 1]?.top ?? 0) - bar.top - bar.height <= usual * WIDEST_GAP,
  );
  if (!enlarged || plain.length < STEPS - 1 || !isStacked) {
    return undefined;
  }
  const lengths = plain.map(bar => lengthFrom(greys, x, bar));
  const isStepped = lengths.every(
    (length, step) =>
      (lengths[step + 1] ?? Infinity) - length >= usual * SHORTEST_STEP,
  );
  const [first = 0, , , middle = 0] = bars.map(bar => bar.shade);
  const rank = bars.indexOf(enlarged);
  // The stroke of a large letter is as tall as an enlarged bar, but short.
  const isLong = lengthFrom(greys, x, enlarged) > (lengths[rank - 1] ?? 0);
  return isStepped && isLong
    ? { x, enlarged, rank, isLightestInMiddle: middle > first }
    : undefined;
}

function staircasesAt(greys: Greys, x: number): Staircase[] {
  const all = barsDown(greys, x);
  return THINNEST_BAR_PIXELS.flatMap(thinnest => {
    const bars = all.filter(bar => bar.height >= thinnest);
    return bars
      .slice(STEPS - 1)
      .flatMap(
        (_, first) =>
          toStaircase(greys, x, bars.slice(first, first + STEPS)) ?? [],
      );
  });
}

/** One staircase is found again for each column that crosses it. */
export function findStaircases(greys: Greys): Staircase[] {
  return Array.from({ length: greys.width }, (_, x) =>
    staircasesAt(greys, x),
  ).flat();
}
