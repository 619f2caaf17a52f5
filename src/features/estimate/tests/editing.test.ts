import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { choose, fill, inFront, tap } from '../../../../test/support/app';
import { aLine, aPackage, aZone } from '../../../../test/support/builders';
import {
  headingOf,
  openEstimateWith,
  rowOf,
  subtotalOf,
} from './openEstimateWith';

const tiles = aLine({ label: 'Tiles', quantity: 2, trade: 'tiling' });

async function startBlankLine(label: string) {
  await tap('Add to the estimate');
  await tap('Blank line');
  await fill('Label', label);
}

describe('a blank line', () => {
  it('joins the total', async () => {
    await openEstimateWith([]);
    await startBlankLine('Shelf');
    await fill('Quantity', '2,5');
    await fill('Standard price', '19.99');

    await tap('Save');

    expect(await subtotalOf('49.98')).toBeVisible();
  });

  it('needs a price', async () => {
    await openEstimateWith([]);
    await startBlankLine('Shelf');

    await tap('Save');

    expect(await screen.findByText('Fill this in.')).toBeVisible();
  });

  it('takes a quantity typed with the unit just chosen', async () => {
    await openEstimateWith([]);
    await startBlankLine('Screed');
    await tap('Unit, unit');
    await choose('m²');
    await fill('Quantity', '18 m²');
    await fill('Standard price', '10');

    await tap('Save');

    expect(await subtotalOf('180.00')).toBeVisible();
  });

  it('is added once by a double tap', async () => {
    await openEstimateWith([]);
    await startBlankLine('Shelf');
    await fill('Standard price', '30');
    const save = inFront().getByRole('button', { name: 'Save' });

    fireEvent.press(save);
    fireEvent.press(save);

    await waitFor(() =>
      expect(screen.queryByText('New line')).not.toBeOnTheScreen(),
    );
    expect(await subtotalOf('30.00')).toBeVisible();
  });
});

it('asks what an ambiguous number means', async () => {
  await openEstimateWith([tiles]);
  await tap('Tiles');
  await fill('Quantity', '1,234');

  await tap('Save');

  expect(await screen.findByText(/Type 1234 .* or 1,2340/)).toBeVisible();
});

it('asks before it discards an edit', async () => {
  await openEstimateWith([tiles]);
  await tap('Tiles');
  await fill('Label', 'Zellige');

  await tap('Close');

  expect(await screen.findByText('Discard what you typed?')).toBeVisible();
});

it("moves a line to its trade's package in another zone", async () => {
  await openEstimateWith([aZone({ name: 'Kitchen' }), tiles]);
  await tap('Tiles');
  await tap('Zone, General');
  await choose('Kitchen');

  await tap('Save');

  expect(await headingOf('Kitchen')).toBeVisible();
  expect(await headingOf('Tiling')).toBeVisible();
});

it('moves a line out of its zone', async () => {
  const zone = aZone();
  const tiling = aPackage({ zoneId: zone.id });
  await openEstimateWith([zone, tiling, { ...tiles, packageId: tiling.id }]);
  await tap('Tiles');
  await tap('Zone, Bathroom');
  await choose('General');

  await tap('Save');

  expect(await headingOf('General')).toBeVisible();
});

it('brings a deleted line back with Undo', async () => {
  await openEstimateWith([tiles]);
  await tap('Tiles');
  await tap('Delete');
  await screen.findByText('No lines yet');

  await tap('Undo');

  expect(await subtotalOf('200.00')).toBeVisible();
});

it('keeps prices that are out of order, and flags the line', async () => {
  await openEstimateWith([tiles]);
  await tap('Tiles');
  await fill('Standard price', '200');

  await tap('Save');

  expect(await rowOf('To review')).toHaveTextContent(/€400\.00/);
});

it('keeps what another phone changed while the form was open', async () => {
  const { pullFromAnotherPhone } = await openEstimateWith([tiles]);
  await tap('Tiles');
  await fill('Label', 'Zellige');
  await pullFromAnotherPhone({ ...tiles, quantity: 7 });
  await screen.findByLabelText('Subtotal, €700.00', { hidden: true });

  await tap('Save');

  expect(await rowOf('Zellige')).toHaveTextContent(/€700\.00/);
});

it('keeps a typed brand to its level when another phone changed the quality', async () => {
  const brands = { standard: 'Marazzi', premium: 'Porcelanosa' };
  const line = { ...tiles, brand: 'Marazzi', brands };
  const { pullFromAnotherPhone } = await openEstimateWith([line]);
  await tap('Tiles');
  await fill('Label', 'Zellige');
  await fill('Brand', 'Novoceram');
  await pullFromAnotherPhone({
    ...line,
    quality: 'premium',
    brand: 'Porcelanosa',
  });
  await screen.findByLabelText('Subtotal, €300.00', { hidden: true });

  await tap('Save');

  expect(await rowOf('Zellige')).toHaveTextContent(/Porcelanosa/);
});

it('shows the error and keeps the form when the disk is full', async () => {
  const { storage } = await openEstimateWith([tiles]);
  await tap('Tiles');
  await fill('Quantity', '9');
  storage.isFull = true;

  await tap('Save');

  expect(await inFront().findByText(/^Could not save/)).toBeVisible();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('9');
});

describe('in imperial units', () => {
  it('shows quantity and price converted, with the same total', async () => {
    await openEstimateWith([tiles], { unitSystem: 'imperial' });

    expect(await rowOf('21.53 ft² × €9.2903')).toHaveTextContent(/€200\.00/);
  });

  it('moves no total when only the label is changed', async () => {
    await openEstimateWith([tiles], { unitSystem: 'imperial' });
    await tap('Tiles');
    await fill('Label', 'Zellige');

    await tap('Save');

    expect(await rowOf('Zellige')).toHaveTextContent(/€200\.00/);
  });
});
