import {
  HEAT_LOSS_ELEMENTS,
  type HeatLoss,
  type HeatLossElement,
} from '@aplomb/core';
import {
  centreOf,
  heightOf,
  isCentredIn,
  overlapOf,
  widthOf,
} from '../../../shared/documents/Box';
import { agreedValue } from '../document/agreement';
import type { Line } from '../document/lines';
import { isWholeHeatLoss } from '../rules/checks';
import { numberIn } from '../document/numbers';

/** Loose enough for OCR's slips, such as "rn" for "m". */
const CAPTIONS: Record<HeatLossElement, RegExp> = {
  walls: /\b(m|rn)[uv]rs?\b/,
  roof: /to.ture|p.afond/,
  floor: /p.ancher|\bbas\b/,
  openings: /\bportes\b|fen.tres/,
  ventilation: /vent..at/,
  bridges: /\bponts?\b|therm.qu/,
};
const LONGEST_CAPTION = 26;
const PERCENT = /(?<![\w.,])(\d{1,3}(?:[.,]\d)?) ?%/;
/** From the middle of a caption to the middle of its figure, in heights of the figure. */
const FARTHEST_CAPTION = 2.2;

function percentOf(line: Line): number | undefined {
  // OCR takes a lone zero for a letter.
  return numberIn(line.folded.replace(/\bo(?= ?%)/, '0'), PERCENT);
}

function elementOf({ folded }: Line): HeatLossElement | undefined {
  return folded.length <= LONGEST_CAPTION
    ? HEAT_LOSS_ELEMENTS.find(element => CAPTIONS[element].test(folded))
    : undefined;
}

export function isShare(line: Line): boolean {
  return line.text.length <= LONGEST_CAPTION && percentOf(line) !== undefined;
}

/** A figure stands right under its caption. The order of the text pairs them wrongly. */
export function elementAbove(
  figure: Line,
  lines: Line[],
): HeatLossElement | undefined {
  const drop = (line: Line): number => centreOf(figure).y - centreOf(line).y;
  return lines
    .filter(line => widthOf(overlapOf(line, figure)) > 0)
    .filter(line => drop(line) >= 0)
    .filter(line => drop(line) < heightOf(figure) * FARTHEST_CAPTION)
    .sort((a, b) => drop(a) - drop(b))
    .map(elementOf)
    .find(Boolean);
}

/** Gathers the readings of each figure, which all lie in one place. The tightest marks it, since a loose one may span two. */
function groupByPlace(figures: Line[]): Line[][] {
  const places: Line[][] = [];
  for (const figure of figures.toSorted((a, b) => widthOf(a) - widthOf(b))) {
    const place = places.find(
      ([tightest]) => tightest && isCentredIn(tightest, figure),
    );
    if (place) {
      place.push(figure);
    } else {
      places.push([figure]);
    }
  }
  return places;
}

/**
 * The shares, or none unless they add up. `lines` may hold several readings of the diagram,
 * and a figure must then be read `lead` times more often than any rival.
 */
export function parseLossDiagram(lines: Line[], lead: number): HeatLoss[] {
  const shares = groupByPlace(lines.filter(isShare)).flatMap(place => {
    const percent = agreedValue(place.map(percentOf), lead);
    const element = agreedValue(
      place.map(figure => elementAbove(figure, lines)),
      1,
    );
    return percent === undefined ? [] : [{ element, percent }];
  });
  const unnamed = HEAT_LOSS_ELEMENTS.filter(element =>
    shares.every(share => share.element !== element),
  );
  // With five captions read, the sixth can only be one thing.
  const last = unnamed.length === 1 ? unnamed[0] : undefined;
  const losses = shares.flatMap(({ element = last, percent }) =>
    element ? [{ element, percent }] : [],
  );
  return isWholeHeatLoss(losses) ? losses : [];
}
