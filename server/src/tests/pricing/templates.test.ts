import {
  codesNamedByRules,
  draftRoom,
  findService,
  lineDraftSchema,
  ROOM_TYPES,
  sumLines,
  usualTrades,
  WORK_SCOPES,
} from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { book, context, reviewDrafts, tickedDrafts } from './realBook';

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
