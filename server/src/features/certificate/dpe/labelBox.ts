import { ENERGY_CLASSES, type EnergyClass } from '@aplomb/core';
import {
  centreOf,
  heightOf,
  isCentredIn,
  widthOf,
  type Box,
} from '../../../shared/documents/Box';
import type { Pixels, Sheet } from '../../../shared/documents/Sheet';
import { around, findLine, leftToRight, type Line } from '../document/lines';
import type { Page } from '../document/Page';
import type { Figures } from '../rules/classes';
import { numberIn } from '../document/numbers';

/** The box beside the label's arrow: energy on the left and emissions on the right, each above its unit. */
export interface LabelBox extends Figures {
  /** The class at whose height the box stands. */
  row?: EnergyClass;
}

/** Each figure as OCR reads it, several times over. */
export type SeenFigures = Record<keyof Figures, number[]>;
export const NOTHING_SEEN: SeenFigures = { kwh: [], co2: [] };

/** Final energy is printed nearby, but with its figure before the unit. */
const ENERGY_UNIT = /^\W*kwh ?(ep)?\/m/;
const TWO_FIGURES = /^\W*(\d{1,4})[ |]+(\d{1,3})(?![\d.,])/;
const ONE_FIGURE = /^\W*(\d{1,4})\W*$/;
const SCALE_TOP = /^(logement|batiment) (tres|extremement) performant/;
const SCALE_BOTTOM = /^(logement|batiment) extremement (peu|consommateur)/;
/** In heights of a plain arrow. */
const ENLARGED_ARROW = 1.8;

const STRIP_PIXELS = 500;
const INK_LEVEL = 170;
/** These are fractions of the box's height. */
const NARROWEST_CELL = 0.7;
const FIGURE = { top: 0.08, bottom: 0.68, inset: 0.04, height: 0.45 };

function rowOf(figure: Box, lines: Line[]): EnergyClass | undefined {
  const top = findLine(lines, SCALE_TOP)?.bottom;
  const bottom = findLine(lines, SCALE_BOTTOM)?.top;
  if (top === undefined || bottom === undefined) {
    return undefined;
  }
  const arrow = (bottom - top) / (ENERGY_CLASSES.length - 1 + ENLARGED_ARROW);
  const rank = (centreOf(figure).y - top) / arrow - ENLARGED_ARROW / 2;
  return ENERGY_CLASSES[Math.round(rank)];
}

export function findLabelBox(lines: Line[]): LabelBox {
  for (const unit of lines.filter(line => ENERGY_UNIT.test(line.folded))) {
    const above = around(unit, { left: 1, top: 3, right: 8, bottom: -1 });
    const figures = lines.filter(
      line => isCentredIn(line, above) && /\d/.test(line.text),
    );
    const [, kwh, co2] = TWO_FIGURES.exec(leftToRight(figures)) ?? [];
    if (figures[0] && kwh && co2) {
      return {
        kwh: Number(kwh),
        co2: Number(co2),
        row: rowOf(figures[0], lines),
      };
    }
  }
  return {};
}

/** A border runs the whole height of the box, bar its rounded corners, and no digit does. */
function isBorder({ data, width, height }: Pixels, x: number): boolean {
  let inked = 0;
  for (let y = 0; y < height; y++) {
    const offset = (y * width + x) * 4;
    inked += Math.min(...data.subarray(offset, offset + 3)) < INK_LEVEL ? 1 : 0;
  }
  return inked > height * 0.7;
}

/** Where the figures stand between the borders, which OCR would take for ones. */
async function findFigures(sheet: Sheet, strip: Box): Promise<Box[]> {
  const pixels = await sheet.draw(strip, STRIP_PIXELS);
  const height = heightOf(strip);
  const borders = Array.from({ length: pixels.width }, (_, x) => x)
    .filter(x => isBorder(pixels, x))
    .map(x => strip.left + ((x + 0.5) / pixels.width) * widthOf(strip));
  return borders
    .map((right, index) => ({
      left: (borders[index - 1] ?? right) + height * FIGURE.inset,
      top: strip.top + height * FIGURE.top,
      right: right - height * FIGURE.inset,
      bottom: strip.top + height * FIGURE.bottom,
    }))
    .filter(cell => widthOf(cell) > height * NARROWEST_CELL);
}

export async function recogniseLabelBox(
  page: Page,
  strip?: Box,
): Promise<SeenFigures> {
  const cells = strip ? await findFigures(page.sheet, strip) : [];
  const [energy, emissions] = cells.slice(-2);
  if (!strip || !energy || !emissions) {
    return NOTHING_SEEN;
  }
  const readingsOf = async (cell: Box): Promise<number[]> => {
    const textHeight = heightOf(strip) * FIGURE.height;
    const looks = await page.lookClosely(cell, textHeight, 'line');
    return looks.flatMap(look => numberIn(leftToRight(look), ONE_FIGURE) ?? []);
  };
  return { kwh: await readingsOf(energy), co2: await readingsOf(emissions) };
}
