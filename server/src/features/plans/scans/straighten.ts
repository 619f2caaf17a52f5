import { toSharp, type Sheet } from '../../../shared/documents/Sheet';
import { greyPicture, greySheet, toGreys, type Greys } from './Greys';

interface Point {
  x: number;
  y: number;
}

/** In degrees. OCR copes with the least, and takes a 1 for a 4 at a few degrees. */
const SKEW = { least: 0.5, most: 10, step: 0.25 };
const SAMPLES_PER_ROW = 150;
/** A sheet with no long lines fits one slope about as well as another, and is left as it is. */
const LEVEL_ADVANTAGE = 1.1;
const BAND_PIXELS = 4;
/** In levels of grey. */
const FAINTEST_EDGE = 40;

/** A sample of the places where the tone changes downwards. It shifts on each row, or hatching would line up with it. */
function edgesOf({ data, width, height }: Greys): Point[] {
  const toneAt = (x: number, y: number): number => data[y * width + x] ?? 0;
  const step = Math.ceil(width / SAMPLES_PER_ROW);
  const edges: Point[] = [];
  for (let y = BAND_PIXELS; y < height; y++) {
    for (let x = y ** 2 % step; x < width; x += step) {
      if (Math.abs(toneAt(x, y) - toneAt(x, y - BAND_PIXELS)) > FAINTEST_EDGE) {
        edges.push({ x, y });
      }
    }
  }
  return edges;
}

/** Highest when bands at this slope follow the walls, so that a few bands hold most of the edges. */
function alignmentOf(
  edges: Point[],
  degrees: number,
  { width, height }: Greys,
): number {
  const slope = Math.tan((degrees * Math.PI) / 180);
  const bands = new Uint32Array(Math.ceil((height + 2 * width) / BAND_PIXELS));
  for (const { x, y } of edges) {
    const band = Math.floor((width + y - x * slope) / BAND_PIXELS);
    bands[band] = (bands[band] ?? 0) + 1;
  }
  return bands.reduce((sum, count) => sum + count ** 2, 0);
}

/** By how many degrees the drawing leans clockwise. */
function skewOf(greys: Greys): number {
  const edges = edgesOf(greys);
  let best = {
    degrees: 0,
    alignment: alignmentOf(edges, 0, greys) * LEVEL_ADVANTAGE,
  };
  for (let degrees = -SKEW.most; degrees <= SKEW.most; degrees += SKEW.step) {
    const alignment = alignmentOf(edges, degrees, greys);
    if (alignment > best.alignment) {
      best = { degrees, alignment };
    }
  }
  return best.degrees;
}

/** Draws a sheet with its walls level. `original` lies the same way, with all the detail that is left. */
export async function straighten(
  sheet: Sheet,
  sidePixels: number,
): Promise<{ greys: Greys; original: Sheet }> {
  const drawn = await toGreys(toSharp(await sheet.draw(sheet.box, sidePixels)));
  const skew = skewOf(drawn);
  if (Math.abs(skew) < SKEW.least) {
    return { greys: drawn, original: sheet };
  }
  const greys = await toGreys(
    greyPicture(drawn).rotate(-skew, { background: 'white' }),
  );
  return { greys, original: greySheet(greys) };
}
