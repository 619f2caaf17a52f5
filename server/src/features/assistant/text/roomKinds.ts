import {
  foldText,
  ROOM_NAMES,
  type Room,
  type RoomType,
  type Translated,
} from '@aplomb/core';

export interface RoomKind {
  /** What the model calls it. */
  id: string;
  roomType: RoomType;
  name: Translated;
  words: RegExp;
  /** "The other bedroom". */
  another: RegExp;
  /** The text that leads up to its area: "the bedroom is about". */
  beforeArea: RegExp;
  /** The text that follows its area: "master bedroom". */
  afterArea: RegExp;
}

/** What may stand between a room and its area. The last is the area of a like room, in "bedrooms of 12 m² and 10 m²". */
const LINKS = [
  "is|it's|its|of|which|measures|about|around|roughly|approx|only",
  "de|d'|qui|elle|il|fait|mesure|environ|env|parentale|principale",
  String.raw`\d|[\d.,]+ ?m2 (and|et)`,
].join('|');

function defineKind(
  id: string,
  roomType: RoomType,
  words: string,
  name = ROOM_NAMES[roomType],
): RoomKind {
  const room = String.raw`\b(${words})s?\b`;
  return {
    id,
    roomType,
    name,
    words: new RegExp(room),
    another: new RegExp(
      `(other|second|third|autre|deuxieme|seconde|troisieme) ${room}`,
    ),
    beforeArea: new RegExp(`${room}([ ,:(=~-]*(${LINKS})){0,4}[ ,:(=~-]*$`),
    afterArea: new RegExp(`^ (?!in |dans |and |et )([a-z]+ )?${room}`),
  };
}

export const WHOLE_HOME = defineKind(
  'whole home',
  'home',
  'house|home|flat|apartment|bungalow|studio|maison|pavillon|appart|appartement|logement|[tf][1-6]',
);

export const ROOM_KINDS = [
  defineKind(
    'bathroom',
    'bathroom',
    'bath ?ro+m|shower room|en.?suite|sall?es? d(e bain|.?eau)|sdb',
  ),
  defineKind('kitchen', 'kitchen', 'kitchen|cuisine'),
  defineKind(
    'living room',
    'living',
    'living ?room|sitting room|lounge|salon|sejour|piece (de vie|a vivre)',
  ),
  defineKind('dining room', 'living', 'dining room|salle a manger', {
    en: 'Dining room',
    fr: 'Salle à manger',
  }),
  defineKind('bedroom', 'bedroom', 'bed ?ro+m|nursery|chambre'),
  defineKind('toilet', 'toilet', 'toilet|loo|cloakroom|toilette|wc'),
  defineKind('hall', 'hall', "hall|hallway|(?<!d')entree(?! d)"),
  defineKind('corridor', 'hall', 'corridor|landing|couloir|palier', {
    en: 'Corridor',
    fr: 'Couloir',
  }),
  defineKind('office', 'office', 'office|study|bureau'),
  defineKind(
    'utility room',
    'utility',
    'utility room|laundry|buanderie|cellier',
  ),
  defineKind('garage', 'other', 'garage', { en: 'Garage', fr: 'Garage' }),
  defineKind('basement', 'other', 'basement|cellar|cave|sous.sol', {
    en: 'Basement',
    fr: 'Sous-sol',
  }),
  defineKind('outdoors', 'outdoor', 'garden|yard|jardin|cour'),
  WHOLE_HOME,
  defineKind('other room', 'other', 'other room|autre piece'),
];

export function findRoomKinds(text: string): RoomKind[] {
  const folded = foldText(text);
  return ROOM_KINDS.filter(({ words }) => words.test(folded));
}

export function withoutRoomWords(text: string): string {
  return ROOM_KINDS.reduce(
    (rest, { words }) => rest.replace(words, ' '),
    foldText(text),
  );
}

export function kindOf({ name, roomType }: Room): RoomKind | undefined {
  const ofType = ROOM_KINDS.filter(
    kind => kind.roomType === (roomType ?? kind.roomType),
  );
  return (
    ofType.find(({ words }) => words.test(foldText(name))) ??
    ofType.find(kind => roomType && kind.name === ROOM_NAMES[roomType])
  );
}

const BATHING = /\b(bath|bathtub|shower|baignoire|douche)\b/;
const OTHER_BATHROOM_WORK =
  /sink|basin|tap|tile|toilet|mirror|lavabo|vasque|robinet|mitigeur|carrel|faience|wc|miroir/;

/** "A new shower and a new sink" names no room, but can only be about one. */
export function isBathroomWork(wishes: string[]): boolean {
  const folded = wishes.map(foldText);
  return (
    folded.some(wish => BATHING.test(wish)) &&
    folded.every(wish => BATHING.test(wish) || OTHER_BATHROOM_WORK.test(wish))
  );
}
