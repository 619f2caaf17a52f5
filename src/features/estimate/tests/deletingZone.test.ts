import { screen } from '@testing-library/react-native';
import { choose, tap } from '../../../../test/support/app';
import { aLine, aPackage, aZone } from '../../../../test/support/builders';
import { headingOf, openEstimateWith, subtotalOf } from './openEstimateWith';

const hall = aZone({ name: 'Hall' });
const tiling = aPackage({ zoneId: hall.id, trade: 'tiling' });
const hallAndOneOtherLine = [
  hall,
  tiling,
  aLine({ packageId: tiling.id }),
  aLine({ packageId: tiling.id }),
  aLine(),
];

it('says how many lines would go with a zone', async () => {
  await openEstimateWith(hallAndOneOtherLine);

  await tap('Delete “Hall”');

  expect(await screen.findByText('Its 2 lines go with it.')).toBeVisible();
});

it('deletes a zone with its lines, and no other', async () => {
  await openEstimateWith(hallAndOneOtherLine);

  await tap('Delete “Hall”');
  await tap('Delete');

  expect(await subtotalOf('100.00')).toBeVisible();
});

it('brings the zone and its lines back on Undo', async () => {
  await openEstimateWith(hallAndOneOtherLine);
  await tap('Delete “Hall”');
  await tap('Delete');
  await subtotalOf('100.00');

  await tap('Undo');

  expect(await subtotalOf('300.00')).toBeVisible();
  expect(await headingOf('Hall')).toBeVisible();
});

it('does not offer to delete a trade', async () => {
  await openEstimateWith(hallAndOneOtherLine);

  await choose('By trade');

  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});
