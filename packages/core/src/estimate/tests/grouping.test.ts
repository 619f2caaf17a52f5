import { expect, it } from 'vitest';
import { aLine, aPackage, aZone } from '../../../../../test/support/builders';
import { groupByTrade, groupByZone } from '../grouping';

const kitchen = aZone({ name: 'Kitchen', order: 1 });
const bathroom = aZone({ name: 'Bathroom', order: 0 });
const units = aPackage({ zoneId: kitchen.id, trade: 'kitchen' });
const tiling = aPackage({ zoneId: bathroom.id, trade: 'tiling' });
const structure = { zones: [kitchen, bathroom], packages: [units, tiling] };

it('lists zones in their order, with "General" last', () => {
  const lines = [
    aLine(),
    aLine({ packageId: units.id }),
    aLine({ packageId: tiling.id }),
  ];

  expect(groupByZone({ ...structure, lines }).map(group => group.zone)).toEqual(
    [bathroom, kitchen, undefined],
  );
});

it('shows a line that lost its package under "General"', () => {
  const line = aLine({ packageId: aPackage().id });

  expect(groupByZone({ ...structure, lines: [line] })).toMatchObject([
    { zone: undefined, packages: [{ lines: [line] }] },
  ]);
});

it("gives a line without a trade its package's", () => {
  const lines = [aLine({ packageId: tiling.id })];

  expect(groupByTrade({ ...structure, lines })).toMatchObject([
    { trade: 'tiling' },
  ]);
});
