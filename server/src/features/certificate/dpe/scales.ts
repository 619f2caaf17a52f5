import { ENERGY_CLASSES, groupBy } from '@aplomb/core';
import { widthOf, type Box } from '../../../shared/documents/Box';
import {
  QUARTER_TURNS,
  toSharp,
  type Pixels,
  type QuarterTurn,
  type Sheet,
} from '../../../shared/documents/Sheet';
import type { Classes } from '../rules/classes';
import { findStaircases, type Staircase } from './staircase';

/** The classes that a cover shows: on each of its two A to G scales, the home's own arrow is enlarged. */
export interface Scales extends Classes {
  /** The strip that leads up to the label's arrow from its left, where the two figures are boxed. */
  figureStrip?: Box;
}

const SIDE_PIXELS = { toRead: 1_400, toSpot: 700 };
const MAJORITY = 0.7;
/** In heights of the enlarged arrow. */
const STRIP_LENGTH = 4.5;

/** A column through a letter can mislead, so most columns must agree. */
function agreedStaircase(found: Staircase[]): Staircase | undefined {
  const majority = [...groupBy(found, ({ rank }) => rank).values()].find(
    columns => columns.length > Math.max(1, found.length * MAJORITY),
  );
  return majority?.at(-1);
}

async function findScales(
  pixels: Pixels,
  turn: QuarterTurn = 0,
): Promise<{ energy?: Staircase; emissions?: Staircase }> {
  const { data, info } = await toSharp(pixels)
    .rotate(turn)
    .removeAlpha()
    .greyscale()
    .toBuffer({ resolveWithObject: true });
  const found = findStaircases({
    data,
    width: info.width,
    height: info.height,
  });
  return {
    energy: agreedStaircase(found.filter(one => one.isLightestInMiddle)),
    emissions: agreedStaircase(found.filter(one => !one.isLightestInMiddle)),
  };
}

/** Reads the drawing rather than the letter, which a text layer may hide or get wrong. */
export async function readScales(sheet: Sheet): Promise<Scales> {
  const pixels = await sheet.draw(sheet.box, SIDE_PIXELS.toRead);
  const { energy, emissions } = await findScales(pixels);
  if (!energy) {
    return {};
  }
  const pixel = widthOf(sheet.box) / pixels.width;
  const top = energy.enlarged.top * pixel;
  const bottom = top + energy.enlarged.height * pixel;
  const right = energy.x * pixel;
  const left = Math.max(0, right - (bottom - top) * STRIP_LENGTH);
  return {
    label: ENERGY_CLASSES[energy.rank],
    ghgClass: emissions && ENERGY_CLASSES[emissions.rank],
    figureStrip: { left, top, right, bottom },
  };
}

/** The turn that sets a page's energy scale upright, if it has one. It is far quicker than OCR. */
export async function spotEnergyScale(
  sheet: Sheet,
): Promise<QuarterTurn | undefined> {
  const pixels = await sheet.draw(sheet.box, SIDE_PIXELS.toSpot);
  for (const turn of QUARTER_TURNS) {
    if ((await findScales(pixels, turn)).energy) {
      return turn;
    }
  }
  return undefined;
}
