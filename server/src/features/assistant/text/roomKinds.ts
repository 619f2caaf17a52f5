import {
  foldText,
  ROOM_NAMES,
  type RoomType,
  type Translated,
} from '@aplomb/core';

export interface RoomKind {
  /** What the model calls it. */
  id: string;
  roomType: RoomType;
  name: Translated;
  words: RegExp;
}

function kind(
  id: string,
  roomType: RoomType,
  words: string,
  name = ROOM_NAMES[roomType],
): RoomKind {
  return { id, roomType, name, words: new RegExp(`\\b(${words})s?\\b`) };
}

export const ROOM_KINDS = [
  kind(
    'bathroom',
    'bathroom',
    'bath ?ro+m|shower room|en.?suite|sall?es? d(e bain|.?eau)|sdb',
  ),
  kind('kitchen', 'kitchen', 'kitchen|cuisine'),
  kind(
    'living room',
    'living',
    'living ?room|sitting room|lounge|salon|sejour|piece (de vie|a vivre)',
  ),
  kind('dining room', 'living', 'dining room|salle a manger', {
    en: 'Dining room',
    fr: 'Salle à manger',
  }),
  kind('bedroom', 'bedroom', 'bed ?ro+m|nursery|chambre'),
  kind('toilet', 'toilet', 'toilet|loo|cloakroom|toilette|wc'),
  kind('hall', 'hall', "hall|hallway|(?<!d')entree(?! d)"),
  kind('corridor', 'hall', 'corridor|landing|couloir|palier', {
    en: 'Corridor',
    fr: 'Couloir',
  }),
  kind('office', 'office', 'office|study|bureau'),
  kind('utility room', 'utility', 'utility room|laundry|buanderie|cellier'),
  kind('garage', 'other', 'garage', { en: 'Garage', fr: 'Garage' }),
  kind('basement', 'other', 'basement|cellar|cave|sous.sol', {
    en: 'Basement',
    fr: 'Sous-sol',
  }),
  kind('garden', 'outdoor', 'garden|yard|jardin|cour'),
  kind(
    'whole home',
    'home',
    'house|home|flat|apartment|bungalow|studio|maison|pavillon|appart|appartement|logement|[tf][1-6]',
  ),
  kind('other room', 'other', 'other room|autre piece'),
];

export function findRoomKinds(text: string): RoomKind[] {
  const folded = foldText(text);
  return ROOM_KINDS.filter(({ words }) => words.test(folded));
}
