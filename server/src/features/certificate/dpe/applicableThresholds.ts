import { findLine, rowFrom } from '../document/lines';
import { atAnyAltitude, thresholdsForSurface } from '../rules/classes';
import { STANDARD, type Thresholds } from '../rules/thresholds';
import type { Dpe } from './findDpe';
import { FRENCH_NUMBER, numberIn } from '../document/numbers';

const MOUNTAIN_METRES = 800;
const METRES = new RegExp(`${FRENCH_NUMBER} ?m\\b`);
const PAGES_TO_THE_ANNEX = 12;

async function isInMountains({ rest }: Dpe): Promise<boolean> {
  for await (const [, { layer }] of rest.pages(PAGES_TO_THE_ANNEX)) {
    const caption = findLine(layer, /^altitude/);
    if (caption) {
      const altitude = numberIn(rowFrom(caption, layer), METRES) ?? 0;
      return altitude >= MOUNTAIN_METRES;
    }
  }
  return false;
}

/** The tables that can have classed this home. In the mountains there are two, since the climate zone decides. */
export async function applicableThresholds(
  dpe: Dpe,
  surfaceM2?: number,
): Promise<Thresholds[]> {
  if (!surfaceM2) {
    return [];
  }
  // The order that eased the bounds for small homes also gave the surface this name.
  const table = findLine(dpe.cover.lines, /surface de reference/)
    ? thresholdsForSurface(surfaceM2)
    : STANDARD;
  return (await isInMountains(dpe)) ? atAnyAltitude(table) : [table];
}
