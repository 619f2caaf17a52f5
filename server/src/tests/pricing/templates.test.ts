import {
  codesNamedByRules,
  draftRoom,
  findService,
  lineDraftSchema,
  ROOM_TYPES,
  sumLines,
  usualTrades,
  WORK_SCOPES,
  type Room,
  type WorkScope,
} from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { book, context, reviewDrafts, tickedDrafts } from './realBook';

const tickedCodes = (room: Room, scope: WorkScope) =>
  tickedDrafts(room, scope).map(line => line.serviceCode);

it('finds in the book every code that a rule or template names', () => {
  const missing = codesNamedByRules().filter(code => !findService(book, code));

  expect(missing).toEqual([]);
});

it("lists a room's usual trades in the order in which they come on site", () => {
  expect(usualTrades('bedroom', 'renovate', book)).toEqual([
    'stripOut',
    'electrics',
    'painting',
    'floors',
  ]);
});

it.each([
  ['renovate', 'complete-bathroom'],
  ['gut', 'shower-tray'],
] as const)('counts both bathrooms of a large home, to %s', (scope, code) => {
  const lines = tickedDrafts(
    { name: 'House', roomType: 'home', areaM2: 200 },
    scope,
  );

  expect(lines.find(line => line.serviceCode === code)?.quantity).toBe(2);
});

it.each(['bedroom', 'home'] as const)(
  'does not scrape the new ceiling of a gutted %s',
  roomType => {
    expect(tickedCodes({ name: 'Room', roomType }, 'gut')).not.toContain(
      'ceiling-preparation',
    );
  },
);

it('paints no wall in a bathroom that is tiled to its ceiling', () => {
  const room: Room = { name: 'Attic', roomType: 'bathroom', heightM: 2.1 };

  expect(tickedCodes(room, 'renovate')).not.toContain('paint-walls');
});

describe.each(ROOM_TYPES)('the %s template', roomType => {
  const room = { name: 'Room', roomType };

  it('costs more as its scope widens', () => {
    const totals = WORK_SCOPES.map(scope =>
      sumLines(tickedDrafts(room, scope)),
    );

    expect(totals).toEqual([...totals].sort((a, b) => a - b));
  });

  it.each(WORK_SCOPES)('gives lines that can be stored, to %s', scope => {
    const lines = draftRoom(room, scope, 'standard', context).map(
      ({ line }) => line,
    );

    expect(lineDraftSchema.array().parse(lines)).toEqual(lines);
  });

  it.each(WORK_SCOPES)('forgets nothing in the room, to %s', scope => {
    const { suggestions } = reviewDrafts(tickedDrafts(room, scope));

    expect(suggestions.filter(suggestion => suggestion.room)).toEqual([]);
  });

  it.each(WORK_SCOPES)('counts nothing twice, to %s', scope => {
    expect(reviewDrafts(tickedDrafts(room, scope)).doubles).toEqual([]);
  });
});
