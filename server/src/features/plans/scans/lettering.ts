import { heightOf, widthOf, type Box } from '../../../shared/documents/Box';
import type { Sheet } from '../../../shared/documents/Sheet';
import type { Greys } from './Greys';
import { inkOf, toSheet, type Ink } from './Ink';
import type { Mark } from './Mark';
import { withoutHaze } from './withoutHaze';

/** Pixels of ink that touch each other. */
interface Blot {
  pixels: number[];
  darkest: number;
  box: Box;
}

/** These are levels of ink. */
const FAINTEST_STROKE = 17;
const FAINTEST_EDGE = 22;
const FAINTEST_LETTER = 34;
/** As a share of the sheet's longer side. */
const TALLEST_LETTER = 1 / 28;

function withoutStraightStrokes(
  { data, width, height }: Ink,
  longest: number,
): Ink {
  const left = data.slice();

  function wipeAlong(first: number, step: number, count: number): void {
    let start = 0;
    for (let end = 0; end <= count; end++) {
      if (end < count && (data[first + end * step] ?? 0) > FAINTEST_STROKE) {
        continue;
      }
      for (let place = start; end - start > longest && place < end; place++) {
        left[first + place * step] = 0;
      }
      start = end + 1;
    }
  }

  for (let row = 0; row < height; row++) {
    wipeAlong(row * width, 1, width);
  }
  for (let column = 0; column < width; column++) {
    wipeAlong(column, width, height);
  }
  return { data: left, width, height };
}

/** Lifts off the sheet the blot whose topmost pixel is `first`. */
function liftBlot(
  { data, width }: Ink,
  first: number,
  isLifted: Uint8Array,
): Blot {
  const pixels = [first];
  isLifted[first] = 1;
  let [darkest, left, right, last] = [0, width, 0, first];
  for (const pixel of pixels) {
    darkest = Math.max(darkest, data[pixel] ?? 0);
    left = Math.min(left, pixel % width);
    right = Math.max(right, pixel % width);
    last = Math.max(last, pixel);
    for (const next of [pixel - 1, pixel + 1, pixel - width, pixel + width]) {
      if ((data[next] ?? 0) > FAINTEST_EDGE && !isLifted[next]) {
        isLifted[next] = 1;
        pixels.push(next);
      }
    }
  }
  const box = {
    left,
    top: Math.floor(first / width),
    right: right + 1,
    bottom: Math.floor(last / width) + 1,
  };
  return { pixels, darkest, box };
}

/** How many of the pixels have bare paper one `step` before them. */
function edgeOf({ data }: Ink, pixels: number[], step: number): number {
  return pixels.filter(pixel => (data[pixel - step] ?? 0) <= FAINTEST_EDGE)
    .length;
}

function onlyLetters(
  ink: Ink,
  tallest: number,
): { letters: Ink; marks: Mark[] } {
  const marks: Mark[] = [];
  const letters = new Uint8ClampedArray(ink.data.length);
  const isLifted = new Uint8Array(ink.data.length);
  for (let first = 0; first < letters.length; first++) {
    if ((ink.data[first] ?? 0) <= FAINTEST_EDGE || isLifted[first]) {
      continue;
    }
    const { pixels, darkest, box } = liftBlot(ink, first, isLifted);
    if (
      darkest > FAINTEST_LETTER &&
      Math.min(widthOf(box), heightOf(box)) < tallest
    ) {
      marks.push({
        ...box,
        leftEdge: edgeOf(ink, pixels, 1),
        topEdge: edgeOf(ink, pixels, ink.width),
      });
      for (const pixel of pixels) {
        letters[pixel] = ink.data[pixel] ?? 0;
      }
    }
  }
  return { letters: { ...ink, data: letters }, marks };
}

/** A plan as black lettering on white, without its walls and furniture, and where each mark of that lettering is. */
export async function letteringOf(
  greys: Greys,
): Promise<{ ink: Sheet; lettering: Sheet; marks: Mark[] }> {
  const tallest = Math.max(greys.width, greys.height) * TALLEST_LETTER;
  const ink = await inkOf(greys);
  const { letters, marks } = onlyLetters(
    withoutStraightStrokes(withoutHaze(ink), tallest),
    tallest,
  );

  return { ink: await toSheet(ink), lettering: await toSheet(letters), marks };
}
