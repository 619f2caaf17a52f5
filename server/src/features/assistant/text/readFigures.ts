import {
  foldText,
  parseTypedNumber,
  roomSizeSchema,
  roundHalfUp,
  UnitConverter,
  type RoomSize,
  type Unit,
} from '@aplomb/core';

/** A number that the user wrote, in metric. */
export interface Figure {
  typed: string;
  value: number;
  /** Absent when no word follows the number, as in "the kitchen is 9". */
  unit?: Unit;
  sides?: Pick<RoomSize, 'lengthM' | 'widthM'>;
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
    String.raw`(?:${LENGTH})? ?(?:[x×*]|by|par|sur) ?(?<width>${NUMBER})(?: ?${LENGTH})?|` +
    String.raw`(?<m2>${AREA})|(?<m3>m3)|(?<m>${LENGTH})|(?<hour>(?:h|hours?|heures?)\b)|` +
    String.raw`(?<unit>[a-z€%]+))?`,
  'g',
);
const WRITTEN_UNITS = ['m2', 'm3', 'm', 'hour', 'unit'] as const;

/** Folded, with numbers as digits, and the French "2m50" as "2.50 m". */
export function withPlainNumbers(text: string): string {
  return NUMBER_WORDS.reduce(
    (plain, word, index) => plain.replace(word, String(index + 2)),
    foldText(text).replace(/\b(\d{1,2})m(\d\d)(?!\d)/g, '$1.$2 m'),
  );
}

/** NaN for a number that could mean two things, such as 1,200. */
function toMetric(number: string, typed: string, unit: Unit = 'unit'): number {
  const parsed = parseTypedNumber(number);
  const value = parsed.kind === 'number' ? parsed.value : NaN;
  if (/feet|foot|ft|pi/.test(typed)) {
    return new UnitConverter('imperial').storedQuantity(value, unit);
  }
  return unit === 'm' && typed.includes('cm') ? value / 100 : value;
}

function toFigure({ 0: match, groups = {} }: RegExpExecArray): Figure {
  const typed = match.trim();
  const { number = '', width } = groups;
  if (width) {
    const lengthM = toMetric(number, typed, 'm');
    const widthM = toMetric(width, typed, 'm');
    const sides = { lengthM, widthM };
    return { typed, value: lengthM * widthM, unit: 'm2', sides };
  }
  const unit = WRITTEN_UNITS.find(name => groups[name]);
  return { typed, value: toMetric(number, typed, unit), unit };
}

export function readFigures(text: string): Figure[] {
  return [...withPlainNumbers(text).matchAll(FIGURE)]
    .map(toFigure)
    .filter(({ value }) => Number.isFinite(value) && value >= 0.01)
    .map(figure => ({ ...figure, value: roundHalfUp(figure.value, 2) }));
}

export function isInUnit(figure: Figure, unit: Unit): boolean {
  return (figure.unit ?? unit) === unit;
}

/** Nothing for a figure that no room could measure. */
export function toRoomSize({ value, sides }: Figure): RoomSize | undefined {
  return roomSizeSchema.safeParse({ areaM2: value, ...sides }).data;
}

export function readRoomSize(text: string): RoomSize | undefined {
  const area = readFigures(text).find(figure => isInUnit(figure, 'm2'));
  return area && toRoomSize(area);
}
