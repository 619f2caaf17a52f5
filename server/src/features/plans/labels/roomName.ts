import { foldText } from '@aplomb/core';
import { isFitting, isTotal, roomTypeOf, strangeWords } from './roomWords';

const MOST_NAME_LINES = 3;
const LONGEST_NAME = 48;

const DIMENSIONS = /\(?\d[\d.,'’"” m-]*[x×] ?\d.*|\d+[.,'’]\d.*/i;
const AREA_CAPTION =
  /^surface( de la| du)?\b|(?<![\p{L}.'’])(s|sh|su|a|surf|surface|area)\.? ?[=:] ?$/iu;
const LOOSE_ENDS = /^[^\p{L}]+|[^\p{L}\d)/]+$/gu;
const MISREAD_DGT = /^D[aoq]t$/;
const MISREAD_WC = /^w[cew]{1,2}$/i;
const TOO_VAGUE = /^(ch|pl|deg|rang|sam|sas|pi[eè]ces?)$/i;
const CONTACT_DETAILS = /[:@]|\d{4}|\d \d/;
const PLAIN_WORDS =
  /^\p{Lu}[\p{L}'’]{2,}(?:[ /-]+[\p{L}'’]+){0,3}(?: \d{1,3})?$/u;

function tidy(line: string): string {
  return line
    .replace(DIMENSIONS, '')
    .trim()
    .replace(AREA_CAPTION, '')
    .replace(LOOSE_ENDS, '')
    .replace(MISREAD_WC, 'WC')
    .replace(MISREAD_DGT, 'Dgt');
}

/** Every run of neighbouring lines as one text, the longest first, since a name may wrap. */
function runsOf(lines: string[]): string[] {
  const worded = lines.map(tidy).filter(line => line.length > 1);
  const runs: string[] = [];
  for (let size = MOST_NAME_LINES; size > 0; size--) {
    for (let end = worded.length; end >= size; end--) {
      runs.push(worded.slice(end - size, end).join(' '));
    }
  }
  return runs.filter(run => run.length <= LONGEST_NAME);
}

/** OCR reads a door's swing or a basin beside a name as a letter or two. */
function withoutSpecks(name: string): string {
  const specks = strangeWords(name).filter(word => word.length <= 2);
  return tidy(
    name.replace(/^\p{L}+(?= )|(?<= )\p{L}+$/gu, word =>
      specks.includes(foldText(word)) ? '' : word,
    ),
  );
}

function knownName(
  lines: string[],
  mostStrangeWords: number,
): string | undefined {
  return runsOf(lines)
    .filter(run => roomTypeOf(run) && !isTotal(run))
    .map(withoutSpecks)
    .map(run => ({ run, strangeness: strangeWords(run).length }))
    .filter(({ strangeness }) => strangeness <= mostStrangeWords)
    .sort((a, b) => a.strangeness - b.strangeness)[0]?.run;
}

/** With no area to vouch for it, a name must be little more than the word for a room. */
export function nameAlone(lines: string[]): string | undefined {
  const name = knownName(lines, 1);

  return name &&
    !isFitting(name) &&
    !TOO_VAGUE.test(name) &&
    !CONTACT_DETAILS.test(name) &&
    !lines.some(isTotal)
    ? name
    : undefined;
}

/** Any plain words over an area name a room, unless they speak of a total or a finish. */
export function nameOfArea(lines: string[]): string | undefined {
  const nearest = lines.findLast(line => tidy(line) !== '') ?? '';
  if (isTotal(nearest)) {
    return undefined;
  }
  const plainName = lines.some(isTotal)
    ? undefined
    : runsOf(lines).find(
        run =>
          PLAIN_WORDS.test(run) &&
          !isFitting(run) &&
          strangeWords(run).length > 0,
      );
  return knownName(lines, 3) ?? plainName;
}
