import { siteSchema, type Site } from '@aplomb/core';
import { readFigures, withPlainNumbers } from './readFigures';
import { splitClauses } from './splitClauses';

const ORDINALS = [
  'first|premier',
  'second|deuxieme',
  'third|troisieme',
  'fourth|quatrieme',
  'fifth|cinquieme',
  'sixth|sixieme',
  'seventh|septieme',
];

const NUMBERED_FLOOR =
  /\b(\d{1,2}) ?(?:st|nd|rd|th|er|e|i?eme)[ -](?:floor|etage|(?=(?:sans|avec) as))/;

/** Where two phrases match, the later one stands. */
const PHRASES: [RegExp, Site][] = [
  [/\b(ground floor|rez.de.chaussee|rdc)\b/, { floor: 0 }],
  ...ORDINALS.map((ordinal, index): [RegExp, Site] => [
    new RegExp(`\\b(${ordinal})[ -](floor|etage|(?=(sans|avec) as))`),
    { floor: index + 1 },
  ]),
  [/\b((an?|with|the) (lift|elevator)|as[cs]?en[cs]eur)\b/, { hasLift: true }],
  [
    /(\bno|without|(not|n't)( have| got)?)( an?| any)? (lift|elevator)|walk.up/,
    { hasLift: false },
  ],
  [/\b(sans |aucun |pas d.)as[cs]?(en[cs]eur)?\b/, { hasLift: false }],
  [/\b(bungalow|single.storey|maison (\S+ ){0,4}plain.pied)/, { storeys: 1 }],
  [/\b2.(storeys?|story|levels|niveaux)\b|\br\+1\b/, { storeys: 2 }],
  [/\b3.(storeys?|story|levels|niveaux)\b|\br\+2\b/, { storeys: 3 }],
  [
    /\b(occupied|liv(e|ing) (there|here|in it)|(logement|appart\w*|maison) (est )?(occupe|habite)e?|y (vit|vis|vivons|habite|habitons))\b/,
    { isOccupied: true },
  ],
  [
    /\b(unoccupied|not occupied|vacant|(nobody|no one|not|won't|don't) (\w+ ){0,2}liv(es?|ing) (there|here|in it)|empty (flat|house|apartment)|(flat|house|apartment) is empty|inoccupee?|inhabitee?|n'y (vit|vis|vivons|habite|habitons)|(logement|appart\w*|maison) (est )?vide)\b/,
    { isOccupied: false },
  ],
  [
    /\b(old (stone )?(building|house|farmhouse)|hauss?mann?i[ae]n|(immeuble|batiment|maison) ancien|vieil(le)? (immeuble|maison|ferme)|(built in|construite? en|(immeuble|maison) de) (1[5-8]\d|19[0-4])\d\b)/,
    { isOldBuilding: true },
  ],
  [
    /\b(high ceilings?|hauts? plafonds?|plafonds? (tres )?hauts?)\b/,
    { hasHighCeilings: true },
  ],
];

const LOWEST_CEILING_M = 2;
const HIGHEST_CEILING_M = 6;

export function readSite(text: string): Site {
  const plain = withPlainNumbers(text);
  const floor = Number(NUMBERED_FLOOR.exec(plain)?.[1]);
  return Object.assign(
    {},
    ...PHRASES.filter(([phrase]) => phrase.test(plain)).map(([, site]) => site),
    siteSchema.safeParse({ floor }).data,
  );
}

export function readCeilingHeight(text: string): number | undefined {
  return splitClauses(text)
    .filter(clause => /ceiling|plafond|\bhsp\b/i.test(clause))
    .flatMap(readFigures)
    .findLast(
      ({ unit, value }) =>
        unit === 'm' && value >= LOWEST_CEILING_M && value <= HIGHEST_CEILING_M,
    )?.value;
}

/** "Third floor" is no reason to look for flooring. */
export function withoutSitePhrases(text: string): string {
  return [NUMBERED_FLOOR, ...PHRASES.map(([phrase]) => phrase)].reduce(
    (rest, phrase) => rest.replace(phrase, ' '),
    withPlainNumbers(text),
  );
}
