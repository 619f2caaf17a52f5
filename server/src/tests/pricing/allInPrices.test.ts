import { sumLines, type Proposal, type Room } from '@aplomb/core';
import { expect, it } from 'vitest';
import { aDraft, tickedDrafts, withSuggestions } from './realBook';

const BATHROOM: Room = { name: 'Bathroom', roomType: 'bathroom', areaM2: 5 };
const KITCHEN: Room = { name: 'Kitchen', roomType: 'kitchen', areaM2: 10 };
const FLAT: Room = { name: 'Flat', roomType: 'home', areaM2: 50 };

const renovatedBathroom = withSuggestions(tickedDrafts(BATHROOM, 'renovate'));
const showerEnclosure = [
  aDraft('waterproofing', BATHROOM, 7),
  aDraft('wall-tiling', BATHROOM, 6),
  aDraft('shower-screen', BATHROOM),
  aDraft('shower-mixer', BATHROOM),
];

it.each<[string, Room, Proposal[]]>([
  ['complete-bathroom', BATHROOM, renovatedBathroom],
  ['bathroom-by-area', BATHROOM, renovatedBathroom],
  [
    'bathroom-refresh',
    BATHROOM,
    [
      ...tickedDrafts(BATHROOM, 'refresh'),
      aDraft('vanity-unit', BATHROOM),
      aDraft('bathroom-mirror', BATHROOM),
    ],
  ],
  [
    'complete-walk-in-shower',
    BATHROOM,
    [aDraft('walk-in-shower', BATHROOM), ...showerEnclosure],
  ],
  [
    'bath-to-shower',
    BATHROOM,
    [
      aDraft('remove-bath', BATHROOM),
      aDraft('remove-wall-tiles', BATHROOM, 6),
      aDraft('waste-removal', BATHROOM, 1),
      aDraft('water-supply-point', BATHROOM, 1),
      aDraft('waste-point', BATHROOM, 1),
      aDraft('shower-tray', BATHROOM),
      ...showerEnclosure,
    ],
  ],
  [
    'fitted-kitchen',
    KITCHEN,
    ['kitchen-units', 'laminate-worktop', 'kitchen-sink', 'kitchen-tap'].map(
      code => aDraft(code, KITCHEN),
    ),
  ],
  [
    'home-refresh',
    FLAT,
    withSuggestions([
      ...tickedDrafts(FLAT, 'refresh'),
      aDraft('engineered-wood-floor', FLAT),
    ]),
  ],
  [
    'partial-home-renovation',
    FLAT,
    withSuggestions(tickedDrafts(FLAT, 'renovate')),
  ],
  ['home-renovation', FLAT, withSuggestions(tickedDrafts(FLAT, 'gut'))],
])('prices %s within a fifth of the sum of its parts', (code, room, parts) => {
  const allIn = sumLines([aDraft(code, room)]);

  expect(Math.abs(allIn / sumLines(parts) - 1)).toBeLessThan(0.2);
});
