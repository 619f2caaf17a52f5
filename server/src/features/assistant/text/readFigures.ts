import {
  foldText,
  parseTypedNumber,
  roomSizeSchema,
  roundHalfUp,
  UnitConverter,
  type RoomSize,
  type Unit,
} from '@aplomb/core';
import { ROOM_KINDS, type RoomKind } from './roomKinds';

/** A number that the user wrote, in metric. */
export interface Figure {
  typed: string;
  /** To two decimals, as the model is shown it. */
  value: number;
  /** Precise enough to convert back to the feet that were typed. */
  exactValue: number;
  /** Absent when no word follows the number, as in "the kitchen is 9". */
  unit?: Unit;
  sides?: Pick<RoomSize, 'lengthM' | 'widthM'>;
  /** Set for an area that stands beside a room's name. */
  areaOf?: RoomKind;
  /** Set for an area such as "9 m² of wall". */
  isAmountOfWork?: boolean;
}

/** From two up. "One" is too often an article, and "neuf" too often means new. */
const NUMBER_WORDS = [
  /\b(two|deux)\b/g,
  /\b(three|trois)\b/g,
  /\b(four(?= [a-z ]*s\b)|quatre)\b/g,
  /\b(five|cinq)\b/g,
  /\bsix\b/g,
  /\b(seven|sept)\b/g,
  /\b(eight|huit)\b/g,
  /\bnine\b/g,
  /\b(ten|dix)\b/g,
  /\b(eleven|onze)\b/g,
  /\b(twelve|douze)\b/g,
];

const NUMBER = String.raw`\d+(?: \d{3}\b)?(?:[.,]\d+)?`;
const LENGTH = String.raw`(?:metres?|meters?|ml|m|cm|feet|foot|ft|pieds?|pi)(?![a-wyz])`;
const AREA = String.raw`(?:sq(?:uare)?\.? ?${LENGTH}|${LENGTH}(?:\^?2| carres?| sq(?:uared)?))`;
const FIGURE = new RegExp(
  String.raw`(?<![a-z\d.,])(?<number>${NUMBER}) ?(?:` +
    String.raw`(?<firstUnit>${LENGTH})? ?(?:[x×*]|by|par|sur) ?(?<width>${NUMBER})(?: ?${LENGTH})?|` +
    String.raw`(?<m2>${AREA})|(?<m3>m3)|(?<m>${LENGTH})|(?<hour>(?:h|hours?|heures?)\b)|` +
    String.raw`(?!(?:and|et|en|or|ou)\b)(?<unit>[a-z€%]+))?`,
  'g',
);
const WRITTEN_UNITS = ['m2', 'm3', 'm', 'hour', 'unit'] as const;

const NEARBY_CHARACTERS = 60;
const OF_SOMETHING =
  /^ (of |de |d'|to |a (?=[a-z]+(er|re)\b))(?!redo|refaire|renov|floor\b|sol\b|surface|plain)[a-z]/;
const OUTER_SURFACE =
  /\b(roof|facade|loft|attic|wall|toit|toiture|comble|mur)s?[ ,:(]*((of|is|de|about|environ) ){0,2}$/;

/** Folded, with numbers as digits, the French "2m50" as "2.50 m", and a unit on both of "12 and 10 m²". */
export function withPlainNumbers(text: string): string {
  return NUMBER_WORDS.reduce(
    (plain, word, index) => plain.replace(word, String(index + 2)),
    foldText(text)
      .replace(/\b(\d{1,2})m(\d\d)(?!\d)/g, '$1.$2 m')
      .replace(/(\d) (and|et) (?=[\d.,]{1,6} ?m2)/g, '$1 m2 $2 '),
  );
}

/** NaN for a number that could mean two things, such as 1,200. */
function toMetric(number: string, typed: string, unit: Unit = 'unit'): number {
  const parsed = parseTypedNumber(number);
  const value = parsed.kind === 'number' ? parsed.value : NaN;
  if (/feet|foot|ft|pi/.test(typed)) {
    return value * new UnitConverter('imperial').storedQuantity(1, unit);
  }
  return unit === 'm' && typed.includes('cm') ? value / 100 : value;
}

function whatIsMeasured(
  before: string,
  after: string,
): Pick<Figure, 'areaOf' | 'isAmountOfWork'> {
  const following = ROOM_KINDS.find(kind => kind.afterArea.test(after));
  if (!following && (OF_SOMETHING.test(after) || OUTER_SURFACE.test(before))) {
    return { isAmountOfWork: true };
  }
  return {
    areaOf: ROOM_KINDS.find(kind => kind.beforeArea.test(before)) ?? following,
  };
}

function toFigure({
  0: match,
  groups = {},
  index,
  input,
}: RegExpExecArray): Omit<Figure, 'exactValue'> {
  const typed = match.trim();
  const { number = '', firstUnit = typed, width } = groups;
  const unit = width ? 'm2' : WRITTEN_UNITS.find(name => groups[name]);
  if (unit !== 'm2') {
    return { typed, unit, value: toMetric(number, typed, unit) };
  }
  const end = index + typed.length;
  const measured = whatIsMeasured(
    input.slice(Math.max(0, index - NEARBY_CHARACTERS), index),
    input.slice(end, end + NEARBY_CHARACTERS),
  );
  if (!width) {
    return { typed, unit, value: toMetric(number, typed, unit), ...measured };
  }
  const sides = {
    lengthM: toMetric(number, firstUnit, 'm'),
    widthM: toMetric(width, typed, 'm'),
  };
  return {
    typed,
    unit,
    value: sides.lengthM * sides.widthM,
    sides,
    ...measured,
  };
}

export function readFigures(text: string): Figure[] {
  return text
    .split('\n')
    .flatMap(line => [...withPlainNumbers(line).matchAll(FIGURE)])
    .map(toFigure)
    .filter(({ value }) => Number.isFinite(value) && value >= 0.01)
    .map(figure => ({
      ...figure,
      exactValue: roundHalfUp(figure.value, 6),
      value: roundHalfUp(figure.value, 2),
    }));
}

export function isInUnit(figure: Figure, unit: Unit): boolean {
  return (figure.unit ?? unit) === unit;
}

/** Nothing for a figure that no room could measure. */
export function toRoomSize({
  exactValue,
  sides,
}: Figure): RoomSize | undefined {
  return roomSizeSchema.safeParse({ areaM2: exactValue, ...sides }).data;
}

export function readRoomSize(text: string): RoomSize | undefined {
  const area = readFigures(text).find(figure => isInUnit(figure, 'm2'));
  return area && toRoomSize(area);
}

/** The word after a count is what is counted, so it stays. */
export function withoutFigures(text: string): string {
  return withPlainNumbers(text).replace(FIGURE, ' $<unit>');
}
