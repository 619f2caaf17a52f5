import { foldText, type BookSearch, type Service } from '@aplomb/core';
import { splitClauses } from '../text/splitClauses';

const SERVICES_PER_CLAUSE = 4;
const SERVICES_PER_REQUEST = 40;
const SEARCH_DEPTH = 20;

/** The chat itemizes these, from the room templates and the forgotten-work rules. */
const ALL_IN_CODES = [
  'complete-bathroom',
  'bathroom-by-area',
  'complete-walk-in-shower',
  'fitted-kitchen',
  'home-refresh',
  'partial-home-renovation',
  'home-renovation',
  'heavy-home-renovation',
];

/** Services that share their words with the usual ones, and are meant only when the request says so. */
const ON_REQUEST = [
  { code: /-hour$/, words: /hour|heure|\d ?h\b/ },
  {
    code: /-labour$/,
    words:
      /labou?r|fitting only|bought|already have|pose seule|main.d.oeuvre|achete|j'ai deja|fourni/,
  },
];

function isOnOffer({ code }: Service, request: string): boolean {
  return (
    !ALL_IN_CODES.includes(code) &&
    ON_REQUEST.every(rule => !rule.code.test(code) || rule.words.test(request))
  );
}

/** The few services that the model chooses from. Each clause has its share, so that none crowds out another. */
export function shortlistServices(text: string, search: BookSearch): Service[] {
  const request = foldText(text);
  const ranked = splitClauses(text).flatMap(clause =>
    search
      .shortlist(clause.replace(/\d\S*/g, ''), SEARCH_DEPTH)
      .filter(service => isOnOffer(service, request))
      .slice(0, SERVICES_PER_CLAUSE)
      .map((service, rank) => ({ service, rank })),
  );
  const bestFirst = ranked
    .toSorted((a, b) => a.rank - b.rank)
    .map(({ service }) => service);
  return [...new Set(bestFirst)].slice(0, SERVICES_PER_REQUEST);
}
