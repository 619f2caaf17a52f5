import {
  NEW_LIGHTING,
  NEW_PIPES,
  offered,
  REPAINT,
  RETILED_FLOOR,
  SMOOTH_AND_PAINT,
  ticked,
  wasteOf,
  type RoomTemplate,
} from './entries';

const BATHROOM_PAINT = [
  ticked('wall-preparation', { measure: 'wallsAboveTiles' }),
  ticked('ceiling-preparation'),
  ticked('paint-walls', { measure: 'wallsAboveTiles' }),
  ticked('paint-ceiling'),
];

const NEW_BATHROOM = [
  ticked('strip-bathroom'),
  ticked('remove-wall-tiles'),
  ticked('waterproofing'),
  ...RETILED_FLOOR,
  wasteOf(0.45),
  ticked('wall-tiling'),
  ticked('shower-screen'),
  ticked('shower-mixer'),
  ticked('vanity-unit'),
  ticked('basin-tap'),
  ticked('bathroom-mirror'),
  offered('bath'),
  offered('bath-mixer'),
  ...BATHROOM_PAINT,
];

export const BATHROOM: RoomTemplate = {
  refresh: [
    ticked('regrouting'),
    ticked('basin-tap'),
    ticked('shower-mixer'),
    offered('shower-screen'),
    offered('vanity-unit'),
    offered('bathroom-mirror'),
    offered('vinyl-floor'),
    ...BATHROOM_PAINT,
  ],
  renovate: [
    ticked('shower-tray'),
    ...NEW_BATHROOM,
    offered('toilet'),
    offered('towel-rail'),
    offered('extractor-fan'),
  ],
  gut: [
    ticked('walk-in-shower'),
    ...NEW_BATHROOM,
    ...NEW_PIPES,
    ...NEW_LIGHTING,
    ticked('socket'),
    ticked('bathroom-bonding'),
    ticked('towel-rail'),
    ticked('extractor-fan'),
    offered('wall-hung-toilet'),
    offered('wall-lining'),
  ],
};

const NEW_KITCHEN = [
  ticked('strip-kitchen'),
  ticked('remove-wall-tiles'),
  ticked('kitchen-units'),
  ticked('laminate-worktop'),
  offered('quartz-worktop'),
  ticked('kitchen-sink'),
  ticked('kitchen-tap'),
  ticked('cooker-hood'),
  offered('kitchen-appliances'),
  ticked('splashback-tiling'),
  ...SMOOTH_AND_PAINT,
];

export const KITCHEN: RoomTemplate = {
  refresh: [
    ...REPAINT,
    ticked('laminate-worktop'),
    ticked('kitchen-tap'),
    offered('kitchen-fronts'),
    offered('splashback-panel'),
    offered('vinyl-floor'),
  ],
  renovate: [
    ...NEW_KITCHEN,
    wasteOf(0.25),
    ticked('replace-socket'),
    offered('vinyl-floor'),
  ],
  gut: [
    ...NEW_KITCHEN,
    ...RETILED_FLOOR,
    wasteOf(0.3),
    ticked('tile-skirting'),
    ...NEW_PIPES,
    ...NEW_LIGHTING,
    ticked('socket'),
    ticked('hob-circuit'),
    ticked('appliance-circuit', { measure: 'one', factor: 2 }),
    offered('kitchen-island'),
  ],
};

export const TOILET: RoomTemplate = {
  refresh: [...REPAINT, offered('toilet'), offered('vinyl-floor')],
  renovate: [
    ticked('remove-toilet'),
    ...RETILED_FLOOR,
    wasteOf(0.3),
    ticked('tile-skirting'),
    ticked('toilet'),
    offered('hand-basin'),
    ...SMOOTH_AND_PAINT,
  ],
  gut: [
    ticked('remove-toilet'),
    ...RETILED_FLOOR,
    wasteOf(0.3),
    ticked('tile-skirting'),
    ...NEW_PIPES,
    ...NEW_LIGHTING,
    ticked('wall-hung-toilet'),
    ticked('hand-basin'),
    offered('extractor-fan'),
    ...SMOOTH_AND_PAINT,
  ],
};

const NEW_UTILITY_ROOM = [
  ...RETILED_FLOOR,
  wasteOf(0.1),
  ticked('tile-skirting'),
  offered('kitchen-sink'),
  offered('electric-water-heater'),
  offered('extractor-fan'),
  ...SMOOTH_AND_PAINT,
];

export const UTILITY_ROOM: RoomTemplate = {
  refresh: [...REPAINT, offered('vinyl-floor')],
  renovate: [...NEW_UTILITY_ROOM, ticked('appliance-connection')],
  gut: [
    ...NEW_UTILITY_ROOM,
    ...NEW_PIPES,
    ...NEW_LIGHTING,
    ticked('socket'),
    ticked('appliance-circuit', { measure: 'one', factor: 2 }),
  ],
};
