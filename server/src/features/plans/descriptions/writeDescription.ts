import type { LineDraft, Trade, Translated } from '@aplomb/core';
import type { Brief } from './loadBrief';
import { WORKMANSHIP } from './workmanship';

interface Contents {
  trade: Trade;

  items: LineDraft[];
}

const ENGLISH = {
  colon: ': ',
  scope: 'Scope',
  place: 'Location',
  materials: 'Materials',
  orEquivalent: 'or equivalent',
  anyMaterials:
    'The contractor provides all the materials, fixings and equipment that the work needs.',
  workmanship: 'Workmanship',
  checkOnSite:
    'Dimensions and quantities are to be checked on site before ordering.',
  notIncluded: 'Not included',
  otherPackages: 'The work of the other packages',
  hiddenDefects: 'Repairs to defects that come to light once work has begun.',
};

const WORDS: Translated<typeof ENGLISH> = {
  en: ENGLISH,
  fr: {
    colon: '\u00a0: ',
    scope: 'Consistance des travaux',
    place: 'Localisation',
    materials: 'Matériaux',
    orEquivalent: 'ou équivalent',
    anyMaterials:
      'L’entreprise fournit tous les matériaux, fixations et matériels nécessaires aux travaux.',
    workmanship: 'Mise en œuvre',
    checkOnSite:
      'Cotes et quantités à vérifier sur place avant toute commande.',
    notIncluded: 'Non compris',
    otherPackages: 'Les travaux des autres lots',
    hiddenDefects: 'La reprise des désordres découverts en cours de chantier.',
  },
};

/** The book ends a description with what that price leaves out, which another item may well supply. */
const EXCLUSION = /(?<=\.) (?=Excludes |Hors )/;

/** A name must not bring headings or bold type of its own. */
function asText(text: string): string {
  return text
    .replace(/[\r\n]+/g, ' ')
    .replaceAll('**', '')
    .replace(/^[\s#*•-]+/, '');
}

export function writeDescription(
  { zone, neighbours, pricing }: Brief,
  { trade, items }: Contents,
): string {
  const words = WORDS[pricing.language];
  const aboutEach = (
    detailOf: (item: LineDraft) => string | undefined,
  ): string[] =>
    items.flatMap(item => {
      const detail = detailOf(item);
      return detail === undefined
        ? []
        : `- **${asText(item.label)}.** ${asText(detail)}`.trim();
    });
  const otherPackages = neighbours.map(({ name }) => asText(name)).join(', ');

  const sections = {
    [words.scope]: [
      zone && `${words.place}${words.colon}${asText(zone.name)}.`,
      ...aboutEach(item => item.description.split(EXCLUSION)[0]),
    ],
    [words.materials]: [
      words.anyMaterials,
      ...aboutEach(({ brand }) =>
        brand ? `${brand} ${words.orEquivalent}.` : undefined,
      ),
    ],
    [words.workmanship]: [
      ...WORKMANSHIP[pricing.language][trade],
      words.checkOnSite,
    ].map(rule => `- ${rule}`),
    [words.notIncluded]: [
      otherPackages &&
        `- ${words.otherPackages}${words.colon}${otherPackages}.`,
      `- ${words.hiddenDefects}`,
    ],
  };
  return Object.entries(sections)
    .map(([heading, lines]) =>
      [`## ${heading}`, ...lines.filter(Boolean)].join('\n'),
    )
    .join('\n\n');
}
