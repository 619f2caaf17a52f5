import { groupBy } from '@aplomb/core';

/** What a reading needs when no other figure confirms it. */
export const CLEAR_LEAD = 3;

/** The value that was read `lead` times more often than any other. A failed reading counts for nothing. */
export function agreedValue<Value>(
  readings: (Value | undefined)[],
  lead: number,
): Value | undefined {
  const values = readings.filter(reading => reading !== undefined);
  const [first = [], second = []] = [
    ...groupBy(values, value => JSON.stringify(value)).values(),
  ].sort((a, b) => b.length - a.length);
  return first.length - second.length >= lead ? first[0] : undefined;
}
