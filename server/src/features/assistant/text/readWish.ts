import { foldText, type WorkScope } from '@aplomb/core';
import { withoutFigures } from './readFigures';
import { withoutSitePhrases } from './readSite';
import { withoutRoomWords, type RoomKind } from './roomKinds';
import { splitClauses } from './splitClauses';

const SCOPE_WORDS: [WorkScope, RegExp][] = [
  ['gut', /\b(gut|gutted|gutting|from scratch|tout (refaire|casser))\b/g],
  [
    'refresh',
    /\b((re)?fresh|spruce|facelift|makeover|rafraich|coup de (frais|jeune|neuf)|relook|redecor)\w*/g,
  ],
  [
    'renovate',
    /\b(re-?do|renov|refurb|remodel|refit|moderni|overhaul|new\b|everything|refai|refection|tout\b|neuf|neuve|nouvel)\w*/g,
  ],
];

const FILLERS =
  /\b(an?|the|my|our|it|in|of|up|about|whole|entire|full|fit|change|room|(complete|total|entiere)\w*|une?|l[ae]?|ma|mon|notre|d[eu]?|dans|avec|sans|environ|family|main|master|guest|small|upstairs|downstairs|petite?|parentale|principale|donner|poser|changer|piece)\b/g;

const REDOING =
  /\b(re-?do|renovat(e|ion)|refurbish|remodel|refaire|renover)\b.*/;
const HOLDING_BACK =
  /n't|\b(not|only|just|later|pas|juste|seulement|uniquement|plus tard)\b/;
const KEEPING =
  /^(keep\w*|leave|no|not|don't|(on |je )?(garde|conserve)\w*|sans|pas d[e']|ne pas)\b/;

/** What is left of a wish without its figures, its room, its site and its little words. */
export function namedThing(wish: string): string {
  const words = withoutRoomWords(withoutFigures(withoutSitePhrases(wish)));
  return (
    words
      .replace(FILLERS, '')
      .match(/[a-z]+/g)
      ?.join(' ') ?? ''
  );
}

/** The scope of a wish for a whole room, such as "redo the bathroom". "Redo the wiring" has none. */
export function readScope(wish: string): WorkScope | undefined {
  const words = foldText(wish);
  const rest = SCOPE_WORDS.reduce(
    (text, [, pattern]) => text.replace(pattern, ''),
    words,
  );
  return namedThing(rest)
    ? undefined
    : SCOPE_WORDS.find(([, pattern]) => words.match(pattern))?.[0];
}

/** A small model notes the shower in "redo my bathroom with a shower", and forgets the bathroom. */
export function isAskingToRedo(kind: RoomKind, request: string): boolean {
  return (
    !HOLDING_BACK.test(withoutSitePhrases(request)) &&
    splitClauses(request)
      .map(clause => REDOING.exec(foldText(clause))?.[0] ?? '')
      .some(wish => kind.words.test(wish) && readScope(wish) !== undefined)
  );
}

/** What a wish such as "keep the bath" leaves in place. */
export function readKeptThing(wish: string): string | undefined {
  const folded = foldText(wish);
  return KEEPING.test(folded) ? folded.replace(KEEPING, '') : undefined;
}
