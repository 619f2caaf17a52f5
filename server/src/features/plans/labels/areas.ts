import { LIMITS, roundHalfUp, UnitConverter } from '@aplomb/core';

export interface PrintedArea {
  areaM2: number;
  /** As printed, without the decimal mark. */
  digits: string;
  decimalPlaces: number;
  /** OCR often loses the ², and `3.5 m` may then be a length. */
  isSurelyArea: boolean;
  /** The text on either side of it. */
  before: string;
  after: string;
}

/** What follows a letter may be the end of a misread figure, as in `B47` for `8.47`. */
const START = String.raw`(?<![\p{L}\d.,'’"/])`;
const METRIC = String.raw`${START}(?<whole>\d{1,4})(?: ?[.,] ?(?<decimals>\d{1,3}))?`;
const IMPERIAL = String.raw`${START}(?<whole>\d{1,2},\d{3}|\d{1,5})(?:[.,](?<decimals>\d{1,2}))?`;
/** With neither decimals nor a unit, `S = 1` may be what OCR left of `S = 17,85`. */
const WHOLE_FIGURE = String.raw`(?=\d+ ?(?:[.,] ?\d|m\b))`;
/** The ², and what OCR makes of it. */
const SQUARED = String.raw`(?: ?\^?2(?!\d)| ?[?*"”°]|['’7zè#](?![\p{L}\d]))`;

/** In order of trust: a label in both systems is taken in metres. */
const SPELLINGS = [
  {
    source: String.raw`${START}(?<whole>\d{1,3}) ?m[2?*"”°] ?(?<decimals>\d{2})(?![\d.,]| ?(?:m|sq|sf|ft))`,
  },
  {
    source: String.raw`${METRIC} ?(?:m${SQUARED}|n[?°*](?! ?\d)|sq\.? ?m|m[eè]tres? carr[eé]s?|square met(?:re|er)s?)`,
  },
  {
    source: String.raw`${IMPERIAL} ?(?:s[qgay](?:uare)?[.,]? ?(?:feet|[ft]t?)|s\.?f\b|(?:ft|pi)${SQUARED})`,
    isInFeet: true,
  },
  {
    source: String.raw`\b(?:s|sh|su|surf|surface)\.? ?[=:] ?${WHOLE_FIGURE}${METRIC}(?: ?m\b)?(?![\d.,]| ?[\p{L}'])`,
  },
  { source: String.raw`${METRIC} ?m(?![\p{L}\d]| ?[x×])`, isDoubtful: true },
  {
    source: String.raw`${START}(?<whole>\d{1,3})m7?(?<decimals>\d{2})(?![\d.,]| ?[x×])`,
    isDoubtful: true,
  },
  // A comma too faint to read leaves a gap.
  {
    source: String.raw`(?<=^|[=:] ?)(?<whole>\d{1,2}) (?<decimals>\d{1,2}) ?m(?![\p{L}]| ?[x×])`,
    isDoubtful: true,
  },
  {
    source: String.raw`${IMPERIAL} ?(?:sq|ft)\b(?! ?[x×\d])`,
    isInFeet: true,
    isDoubtful: true,
  },
].map(({ source, ...traits }) => ({
  pattern: new RegExp(source, 'iu'),
  ...traits,
}));

/** `3.20 x 4.10 m` and `HSP 2.50 m` stay lengths, even if OCR sees a mark after them. */
const LEADS_TO_LENGTH =
  /(?:\d ?m? ?[x×]|\b(?:h|ht|hsp|hsfp|hauteur|height|ceiling|plafond)\b[ .:=]*) ?$/i;

/** The 21 of `21 5 m²`, whose comma OCR has lost. */
const START_OF_FIGURE = /(?:^|[=:])\W*\d{1,2}[ ;:]+$/;

const FEET = new UnitConverter('imperial');

/** The area in a line of text: `12,40 m²`, `S = 12.4`, `12m²50` or `134 sq ft`. */
export function findArea(line: string): PrintedArea | undefined {
  const text = line.normalize('NFKC');
  for (const { pattern, isInFeet, isDoubtful } of SPELLINGS) {
    const match = pattern.exec(text);
    if (!match) {
      continue;
    }
    const { whole = '', decimals = '' } = match.groups ?? {};
    const digits = whole.replace(',', '') + decimals;
    const figure = Number(digits) / 10 ** decimals.length;
    const areaM2 = roundHalfUp(
      isInFeet ? FEET.storedQuantity(figure, 'm2') : figure,
      4,
    );
    const before = text.slice(0, match.index);
    if (
      areaM2 > 0 &&
      areaM2 <= LIMITS.surfaceM2 &&
      !LEADS_TO_LENGTH.test(before) &&
      (decimals !== '' || !START_OF_FIGURE.test(before))
    ) {
      return {
        areaM2,
        digits,
        decimalPlaces: decimals.length,
        isSurelyArea: !isDoubtful,
        before,
        after: text.slice(match.index + match[0].length),
      };
    }
  }
  return undefined;
}
