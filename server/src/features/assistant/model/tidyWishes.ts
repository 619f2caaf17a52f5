import type { BookSearch } from '@aplomb/core';
import { readFigures } from '../text/readFigures';
import { namedThing } from '../text/readWish';
import { shortlistServices } from './shortlistServices';

const AND = /,(?!\d)|\+| (?:and|et) /i;
const ONLY_PAINT = /^(re)?(paint(ing|ed)?|peindre|peintures?)$/;
const ONLY_A_SURFACE = /^(walls?|murs?)?$/;

/** "9 m² of wall" says how much there is of the wish before it. */
function isOnlyAnAmount(wish: string): boolean {
  return readFigures(wish).length > 0 && ONLY_A_SURFACE.test(namedThing(wish));
}

function withAmountsAttached(wishes: string[]): string[] {
  return wishes.flatMap((wish, index) => {
    const next = wishes[index + 1] ?? '';
    if (isOnlyAnAmount(wish)) {
      return [];
    }
    return isOnlyAnAmount(next)
      ? `${wish} ${readFigures(next)[0]?.typed}`
      : wish;
  });
}

/** "Sink and tap" is two wishes, but "sand and varnish" is one. */
function splitWish(wish: string, search: BookSearch): string[] {
  const isAName = (words: string): boolean =>
    shortlistServices(words, search)[0]?.isExact === true;
  const parts = wish.split(AND);
  return parts.length > 1 && !isAName(wish) && parts.every(isAName)
    ? parts
    : [wish];
}

/** Makes each of the model's wishes stand for one service. */
export function tidyWishes(wishes: string[], search: BookSearch): string[] {
  return withAmountsAttached([...new Set(wishes)])
    .flatMap(wish => splitWish(wish, search))
    .flatMap(wish =>
      ONLY_PAINT.test(namedThing(wish))
        ? ['paint walls', 'paint ceiling']
        : wish,
    );
}
