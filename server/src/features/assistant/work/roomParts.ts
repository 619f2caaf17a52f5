import {
  FLOOR_COVERINGS,
  FLOOR_REMOVALS,
  BASINS,
  BATHS,
  OPEN_SHOWERS,
  WORKTOPS,
} from '@aplomb/core';

export const ROOM_PART_NAMES = [
  'floor',
  'wall tiles',
  'bath or shower',
  'basin',
  'toilet',
  'kitchen units',
  'worktop',
] as const;
export type RoomPartName = (typeof ROOM_PART_NAMES)[number];

interface RoomPart {
  /** A room has one of these, so asking for one replaces the template's. */
  choices: string[];
  /** These go with the template's choice, and leave with it. */
  extras?: string[];
  /** These are needed whatever the choice, unless the part is kept. */
  groundwork?: string[];
}

export const ROOM_PARTS: Record<RoomPartName, RoomPart> = {
  floor: {
    choices: FLOOR_COVERINGS,
    extras: ['floor-underlay', 'skirting-board', 'tile-skirting'],
    groundwork: [...FLOOR_REMOVALS, 'floor-levelling'],
  },
  'wall tiles': {
    choices: ['wall-tiling', 'splashback-tiling', 'splashback-panel'],
    groundwork: ['remove-wall-tiles', 'waterproofing'],
  },
  'bath or shower': {
    choices: [...OPEN_SHOWERS, ...BATHS, 'shower-cubicle'],
    extras: ['shower-screen', 'shower-mixer'],
    groundwork: ['strip-bathroom'],
  },
  basin: { choices: BASINS, extras: ['basin-tap'] },
  toilet: {
    choices: [
      'toilet',
      'wall-hung-toilet',
      'macerator-toilet',
      'shower-toilet',
    ],
    groundwork: ['remove-toilet'],
  },
  'kitchen units': {
    choices: ['kitchen-units', 'kitchenette'],
    groundwork: ['strip-kitchen'],
  },
  worktop: { choices: WORKTOPS },
};

/** Work on a part that is there says that the part stays. */
const RESTORED_PARTS = new Map<string, RoomPartName>([
  ['sand-seal-floor', 'floor'],
  ['sand-floor', 'floor'],
  ['varnish-floor', 'floor'],
  ['regrouting', 'wall tiles'],
  ['kitchen-fronts', 'kitchen units'],
]);

/** The services of a template that give way to what the user chose or keeps. */
export function displacedCodes(
  chosenCodes: string[],
  keptParts: RoomPartName[],
): string[] {
  const kept = [
    ...keptParts,
    ...chosenCodes.map(code => RESTORED_PARTS.get(code)),
  ];
  return ROOM_PART_NAMES.flatMap(name => {
    const { choices, extras = [], groundwork = [] } = ROOM_PARTS[name];
    if (kept.includes(name)) {
      return [...choices, ...extras, ...groundwork];
    }
    const isReplaced = choices.some(code => chosenCodes.includes(code));
    return isReplaced ? [...choices, ...extras] : [];
  });
}

export function findRoomPart(code: string): RoomPartName | undefined {
  return ROOM_PART_NAMES.find(name => ROOM_PARTS[name].choices.includes(code));
}
