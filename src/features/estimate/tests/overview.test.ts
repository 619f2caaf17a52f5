import { screen } from '@testing-library/react-native';
import { choose, tap } from '../../../../test/support/app';
import { aLine, aPackage, aZone } from '../../../../test/support/builders';
import { openEstimateWith, rowOf, subtotalOf } from './openEstimateWith';

async function setEveryLineToPremium() {
  await choose('Premium');
  await tap('Set every line');
}

function aTiledZone(name: string) {
  const zone = aZone({ name });
  const tiling = aPackage({ zoneId: zone.id, trade: 'tiling' });
  return [zone, tiling, aLine({ packageId: tiling.id })];
}

it('sets every line to one quality', async () => {
  await openEstimateWith([aLine(), aLine({ quality: 'economy' })]);

  await setEveryLineToPremium();

  expect(await subtotalOf('300.00')).toBeVisible();
});

it('changes the brands with the quality of every line', async () => {
  const brands = { standard: 'Marazzi', premium: 'Porcelanosa' };
  await openEstimateWith([aLine({ brand: 'Marazzi', brands })]);

  await setEveryLineToPremium();

  expect(await rowOf('Porcelanosa or equivalent')).toBeVisible();
});

it("gathers a trade's lines from every zone", async () => {
  await openEstimateWith([...aTiledZone('Hall'), ...aTiledZone('Kitchen')]);

  await choose('By trade');

  expect(screen.getAllByRole('heading', { name: 'Tiling' })).toHaveLength(1);
  expect(screen.getAllByText('Wall tiling')).toHaveLength(2);
});

it('shows each adjustment on the line', async () => {
  const line = aLine({
    priceOrigin: {
      kind: 'book',
      place: 'Lyon',
      adjustments: [
        { kind: 'region', factor: 1.08 },
        { kind: 'noLift', factor: 1.06 },
      ],
    },
  });

  await openEstimateWith([line]);

  expect(await rowOf('Lyon +8% · no lift +6%')).toBeVisible();
});
