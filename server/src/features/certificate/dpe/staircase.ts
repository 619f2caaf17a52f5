import type { Pixels } from '../../../shared/documents/Sheet';

/** A stretch of one colour down a column of pixels. */
export interface Bar {
  top: number;
  bottom: number;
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
const THINNEST_BAR_PIXELS = 4;
/** How far a channel may stray within one colour, given JPEG's noise. */
const COLOUR_NOISE = 20;
const PAPER_LIGHTNESS = 242;
/** These are multiples of a plain bar's height. */
const PLAIN = { min: 0.65, max: 1.35 };
const ENLARGED = { min: 1.45, max: 3.2 };
const WIDEST_GAP = 1.2;

function heightOfBar(bar: Bar): number {
  return bar.bottom - bar.top;
}

function middleOf(bar: Bar): number {
  return Math.floor((bar.top + bar.bottom) / 2);
}

function lightnessAt({ data }: Pixels, pixel: number): number {
  const [red = 0, green = 0, blue = 0] = data.subarray(
    pixel * 4,
    pixel * 4 + 3,
  );
  return (red + green + blue) / 3;
}

function isSameColour(
  { data }: Pixels,
  first: number,
  second: number,
): boolean {
  for (let channel = 0; channel < 3; channel++) {
    const difference =
      (data[first * 4 + channel] ?? 0) - (data[second * 4 + channel] ?? 0);
    if (Math.abs(difference) > COLOUR_NOISE) {
      return false;
    }
  }
  return true;
}

function barsDown(pixels: Pixels, x: number): Bar[] {
  const at = (y: number): number => y * pixels.width + x;
  const bars: Bar[] = [];
  let top = 0;
  for (let y = 1; y < pixels.height; y++) {
    // A bar's first pixels are blended with what lies above, so its colour is taken from its middle.
    const middle = at(Math.floor((top + y) / 2));
    if (isSameColour(pixels, middle, at(y))) {
      continue;
    }
    const isThick = y - top >= THINNEST_BAR_PIXELS;
    if (isThick && lightnessAt(pixels, middle) < PAPER_LIGHTNESS) {
      bars.push({ top, bottom: y });
    }
    top = y;
  }
  return bars;
}

function rightEndOf(pixels: Pixels, x: number, bar: Bar): number {
  const row = middleOf(bar) * pixels.width;
  let end = x;
  while (end < pixels.width && isSameColour(pixels, row + x, row + end)) {
    end++;
  }
  return end;
}

function toStaircase(
  pixels: Pixels,
  x: number,
  bars: Bar[],
): Staircase | undefined {
  const usual = bars.map(heightOfBar).sort((a, b) => a - b)[3] ?? 0;
  const sized = ({ min, max }: typeof PLAIN): Bar[] =>
    bars.filter(
      bar => heightOfBar(bar) >= usual * min && heightOfBar(bar) <= usual * max,
    );
  const plain = sized(PLAIN);
  const [enlarged] = sized(ENLARGED);
  const isStacked = bars.every(
    (bar, rank) =>
      bar.top - (bars[rank - 1] ?? bar).bottom <= usual * WIDEST_GAP,
  );
  if (!enlarged || plain.length < STEPS - 1 || !isStacked) {
    return undefined;
  }
  const ends = plain.map(bar => rightEndOf(pixels, x, bar));
  if (ends.some((end, step) => end - (ends[step - 1] ?? 0) < usual / 4)) {
    return undefined;
  }
  const [first = 0, , , middle = 0] = bars.map(bar =>
    lightnessAt(pixels, middleOf(bar) * pixels.width + x),
  );
  const rank = bars.indexOf(enlarged);
  return { x, enlarged, rank, isLightestInMiddle: middle > first };
}

/** Goes by shape alone, so grey copies work too. One staircase is found once for each column that crosses it. */
export function findStaircases(pixels: Pixels): Staircase[] {
  const found: Staircase[] = [];
  for (let x = 0; x < pixels.width; x++) {
    const bars = barsDown(pixels, x);
    for (let first = 0; first + STEPS <= bars.length; first++) {
      const staircase = toStaircase(
        pixels,
        x,
        bars.slice(first, first + STEPS),
      );
      if (staircase) {
        found.push(staircase);
      }
    }
  }
  return found;
}
