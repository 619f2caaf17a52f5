import {
  givenArea,
  TYPICAL_AREAS_M2,
  WORK_SCOPE_NAMES,
  type Formatter,
  type PricingContext,
  type RoomSize,
  type RoomType,
  type Site,
  type Translated,
  type WorkScope,
} from '@aplomb/core';
import { readRoomSize } from '../text/readFigures';
import { hasWork, type Job } from '../work/Job';
import { ROOM_PARTS } from '../work/roomParts';

/** What an answer changes. An empty one leaves the assumptions as they are. */
export interface Answer {
  scope?: WorkScope;
  size?: RoomSize;
  addedCodes?: string[];
  site?: Site;
}

export interface Question {
  /** A question about a room follows the room's name. */
  about: 'room' | 'site';
  text: Translated;
  /** Asked even when the request has had its share of questions. */
  isEssential?: boolean;
  isOpen(job: Job, pricing: PricingContext): boolean;
  quickReplies(roomType: RoomType, format: Formatter): Translated[];
  /** Takes folded text, and gives nothing if that is not an answer. */
  read(text: string): Answer | undefined;
}

const YES = /^(yes|yeah|yep|oui|ouais|si)\b/;
const NO = /^(no|nope|none|non|aucun|pas d|sans)/;
const SMALL_USUAL_LARGE = [0.75, 1, 1.5];

function firstMatch(...readings: [RegExp, Answer][]): Question['read'] {
  return text => readings.find(([words]) => words.test(text))?.[1];
}

const SCOPE: Question = {
  about: 'room',
  text: {
    en: 'how far does the work go? You can also list what you want done.',
    fr: 'jusqu’où vont les travaux\u00a0? Vous pouvez aussi les détailler.',
  },
  isEssential: true,
  isOpen: job => !hasWork(job),
  quickReplies: () => Object.values(WORK_SCOPE_NAMES),
  read: firstMatch(
    [/^(refresh|rafraichir)$/, { scope: 'refresh' }],
    [/^(renovate|renover)$/, { scope: 'renovate' }],
    [/^(gut|everything|tout|tout refaire)$/, { scope: 'gut' }],
  ),
};

const SIZE: Question = {
  about: 'room',
  text: {
    en: 'what is the floor area, roughly?',
    fr: 'quelle est la surface au sol, à peu près\u00a0?',
  },
  isEssential: true,
  isOpen: ({ room }, { surfaceM2 }) =>
    !givenArea(room) && !(room.roomType === 'home' && surfaceM2),
  quickReplies: (roomType, format) => [
    ...SMALL_USUAL_LARGE.map(factor => {
      const shown = format.convert.shownQuantity(
        TYPICAL_AREAS_M2[roomType] * factor,
        'm2',
      );
      const area = `${Math.round(shown)} ${format.unit('m2')}`;
      return { en: area, fr: area };
    }),
    { en: 'Not sure', fr: 'Je ne sais pas' },
  ],
  read: text => {
    const size = readRoomSize(text);
    return size && { size };
  },
};

const LIFT: Question = {
  about: 'site',
  text: { en: 'Is there a lift?', fr: 'Y a-t-il un ascenseur\u00a0?' },
  isOpen: (_, { site }) => Boolean(site?.floor) && site?.hasLift === undefined,
  quickReplies: () => [
    { en: 'Yes', fr: 'Oui' },
    { en: 'No lift', fr: 'Pas d’ascenseur' },
  ],
  read: firstMatch(
    [YES, { site: { hasLift: true } }],
    [NO, { site: { hasLift: false } }],
  ),
};

const PIPES: Question = {
  about: 'room',
  text: {
    en: 'does the plumbing stay where it is?',
    fr: 'la plomberie reste-t-elle à sa place\u00a0?',
  },
  isOpen: ({ room, scope }) =>
    scope === 'renovate' &&
    (room.roomType === 'bathroom' || room.roomType === 'kitchen'),
  quickReplies: () => [
    { en: 'Same layout', fr: 'Même implantation' },
    { en: 'New layout', fr: 'Nouvelle implantation' },
  ],
  read: firstMatch(
    [/^(yes|oui|same|meme|it stays|elle reste)\b/, {}],
    [
      /^(no|non|new layout|nouvelle implantation)\b/,
      { addedCodes: ['water-supply-point', 'waste-point'] },
    ],
  ),
};

const TOILET: Question = {
  about: 'room',
  text: {
    en: 'is there a toilet to replace too?',
    fr: 'y a-t-il aussi un WC à remplacer\u00a0?',
  },
  isOpen: ({ room, scope, listed, keptParts }) =>
    room.roomType === 'bathroom' &&
    (scope === 'renovate' || scope === 'gut') &&
    !keptParts.includes('toilet') &&
    !listed.some(({ code }) => ROOM_PARTS.toilet.choices.includes(code)),
  quickReplies: () => [
    { en: 'No toilet', fr: 'Pas de WC' },
    { en: 'Yes, floor-standing', fr: 'Oui, à poser' },
    { en: 'Yes, wall-hung', fr: 'Oui, suspendu' },
  ],
  read: firstMatch(
    [NO, {}],
    [/hung|suspendu/, { addedCodes: ['wall-hung-toilet'] }],
    [YES, { addedCodes: ['toilet'] }],
  ),
};

const OCCUPIED: Question = {
  about: 'site',
  text: {
    en: 'Will anyone live there during the work?',
    fr: 'Le logement sera-t-il habité pendant les travaux\u00a0?',
  },
  isOpen: ({ scope }, { site }) =>
    scope !== undefined && site?.isOccupied === undefined,
  quickReplies: () => [
    { en: 'Yes', fr: 'Oui' },
    { en: 'No, it will be empty', fr: 'Non, il sera vide' },
  ],
  read: firstMatch(
    [YES, { site: { isOccupied: true } }],
    [NO, { site: { isOccupied: false } }],
  ),
};

/** In the order in which they are asked. */
export const QUESTIONS = [SCOPE, SIZE, LIFT, PIPES, TOILET, OCCUPIED];
