import { foldText, type BookSearch, type Mention } from '@aplomb/core';
import { withoutFigures } from '../text/readFigures';
import { withoutRoomWords } from '../text/roomKinds';

const SHORTLIST_LENGTH = 5;

/** A service that scores less than this share of the best is only noise to the model. */
const SHARE_OF_BEST_SCORE = 0.15;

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

/** Services that share their words with the usual ones, and are meant only when the wish says so. */
const ON_REQUEST = [
  { code: /-hour$/, words: /hour|heure|\d ?h\b/ },
  {
    code: /-labour$/,
    words:
      /labou?r|fitting only|bought|my own|pose seule|main.d.oeuvre|achete|je fournis/,
  },
];

/** The services that a wish may mean, best first. */
export function shortlistServices(wish: string, search: BookSearch): Mention[] {
  const withheld = ON_REQUEST.filter(
    ({ words }) => !words.test(foldText(wish)),
  );
  const find = (words: string): Mention[] =>
    search
      .mentionedIn(words)
      .filter(({ service }) => !ALL_IN_CODES.includes(service.code))
      .filter(
        ({ service }) => !withheld.some(({ code }) => code.test(service.code)),
      );

  // A room's name helps to name a garage door, but most often it only says where.
  const words = withoutFigures(wish);
  const asWritten = find(words);
  const mentions = asWritten[0]?.isExact
    ? asWritten
    : find(withoutRoomWords(words));
  const lowestScore = (mentions[0]?.score ?? 0) * SHARE_OF_BEST_SCORE;
  return mentions
    .filter(({ score }) => score >= lowestScore)
    .slice(0, SHORTLIST_LENGTH);
}
