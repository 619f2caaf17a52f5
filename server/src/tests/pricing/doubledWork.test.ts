import type { Proposal, Room } from '@aplomb/core';
import { expect, it } from 'vitest';
import { aLine, anUnpricedLine } from '../../../../test/support/builders';
import { aDraft, reviewDrafts } from './realBook';

const BATHROOM: Room = { name: 'Bathroom', roomType: 'bathroom' };
const KITCHEN: Room = { name: 'Kitchen', roomType: 'kitchen' };
const HOME: Room = { name: 'Flat', roomType: 'home', areaM2: 50 };

it.each<[string, Proposal[]]>([
  [
    'a service twice in a room',
    [aDraft('socket', KITCHEN), aDraft('socket', KITCHEN)],
  ],
  [
    'two typed lines with one label',
    [aLine({ label: 'Dépose' }), aLine({ label: 'depose' })],
  ],
  [
    'a part beside its bundle',
    [aDraft('fitted-kitchen', KITCHEN), aDraft('kitchen-sink', KITCHEN)],
  ],
  [
    'paint in a complete bathroom',
    [aDraft('complete-bathroom', BATHROOM), aDraft('paint-ceiling', BATHROOM)],
  ],
  [
    'sockets in a home that is rewired',
    [aDraft('full-rewire', HOME), aDraft('socket', KITCHEN)],
  ],
  [
    'a room painted again after the whole home',
    [aDraft('paint-walls', HOME), aDraft('paint-walls', KITCHEN)],
  ],
  [
    'two coverings over one floor',
    [aDraft('floor-tiling', KITCHEN), aDraft('vinyl-floor', KITCHEN)],
  ],
  [
    'two worktops over one run of units',
    [aDraft('laminate-worktop', KITCHEN), aDraft('quartz-worktop', KITCHEN)],
  ],
  [
    'the same windows in two materials',
    [aDraft('pvc-window', HOME), aDraft('timber-window', HOME)],
  ],
  [
    'labour beside a price that is for supplying and fitting',
    [aDraft('toilet', BATHROOM), aDraft('toilet-labour', BATHROOM)],
  ],
  [
    'a fitting in a bathroom that is priced by its area',
    [aDraft('bathroom-by-area', BATHROOM), aDraft('vanity-unit', BATHROOM)],
  ],
  [
    'a room tiled in a home that is floored throughout',
    [aDraft('laminate-floor', HOME), aDraft('floor-tiling', BATHROOM)],
  ],
])('points out %s', (_name, drafts) => {
  expect(reviewDrafts(drafts).doubles).toMatchObject([
    { lineIds: drafts.map(({ id }) => id) },
  ]);
});

it.each<[string, Proposal[]]>([
  [
    'one service in two rooms',
    [aDraft('socket', KITCHEN), aDraft('socket', BATHROOM)],
  ],
  [
    'a complete bathroom in a repainted home',
    [aDraft('complete-bathroom', HOME), aDraft('paint-walls', HOME)],
  ],
  [
    'two coverings that share a floor',
    [aDraft('floor-tiling', KITCHEN, 4), aDraft('vinyl-floor', KITCHEN, 5)],
  ],
  [
    'waste from a room, beside that of the home',
    [aDraft('waste-removal', HOME), aDraft('waste-removal', BATHROOM)],
  ],
])('accepts %s', (_name, drafts) => {
  expect(reviewDrafts(drafts).doubles).toEqual([]);
});

it('lets a double be dismissed', () => {
  const drafts = [aDraft('socket', KITCHEN), aDraft('socket', KITCHEN)];
  const keys = reviewDrafts(drafts).doubles.map(({ key }) => key);

  expect(reviewDrafts(drafts, keys).doubles).toEqual([]);
});

it('points out a line with no price', () => {
  const unpriced = anUnpricedLine();

  expect(reviewDrafts([aLine(), unpriced]).unpricedLineIds).toEqual([
    unpriced.id,
  ]);
});
