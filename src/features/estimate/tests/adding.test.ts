import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { choose, fill, setOnline, tap } from '../../../../test/support/app';
import { aZone } from '../../../../test/support/builders';
import {
  headingOf,
  openEstimateWith,
  rowOf,
  subtotalOf,
} from './openEstimateWith';

const ADD_LINES = /^Add \d+ lines$/;

async function startAdding(way: string) {
  await tap('Add to the estimate');
  await tap(way);
}

const tickBox = (name: string) => screen.findByRole('checkbox', { name });

async function roomSubtotal() {
  const row = await screen.findByLabelText(/^Subtotal excl\. VAT, €/);
  return row.props['aria-label'].split('€')[1];
}

describe('Add a room', () => {
  it('adds the ticked lines for the subtotal that it showed, offline', async () => {
    const { phone, storage } = await openEstimateWith([]);
    await waitFor(() => expect(storage.values.has('priceBook')).toBe(true));
    setOnline(phone, false);
    await startAdding('Add a room');
    await fill('Floor area', '6,5');
    const shown = await roomSubtotal();

    await tap(ADD_LINES);

    expect(await subtotalOf(shown)).toBeVisible();
  });

  it('measures the walls from length and width', async () => {
    await openEstimateWith([]);
    await startAdding('Add a room');

    await choose('By dimensions');
    await fill('Length', '3');
    await fill('Width', '2 m');

    // 10 m around × 2.2 m of tiles − 1.8 m² of door
    expect(await tickBox('Wall tiles')).toHaveTextContent(/20\.2 m²/);
  });

  it('takes an unticked line out of the subtotal', async () => {
    await openEstimateWith([]);
    await startAdding('Add a room');
    const euros = async () => Number((await roomSubtotal()).replace(',', ''));
    const before = await euros();

    fireEvent.press(await tickBox('18 m² × €85.00'));

    expect(before - (await euros())).toBeCloseTo(18 * 85);
  });

  it('gives a second bathroom a zone of its own', async () => {
    await openEstimateWith([aZone({ name: 'bathroom' })]);
    await startAdding('Add a room');

    await tap(ADD_LINES);

    expect(await headingOf('Bathroom 2')).toBeVisible();
  });

  it('stores a size typed in feet as metres', async () => {
    const { onServer } = await openEstimateWith([], { unitSystem: 'imperial' });
    await startAdding('Add a room');
    await fill('Floor area', '100');

    await tap(ADD_LINES);

    await waitFor(async () =>
      expect(await onServer('zone')).toMatchObject([{ areaM2: 9.290304 }]),
    );
  });

  it('refuses a height typed in centimetres', async () => {
    await openEstimateWith([]);
    await startAdding('Add a room');
    await fill('Height', '250');

    await tap(ADD_LINES);

    expect(await screen.findByText('Enter 10 or less.')).toBeVisible();
  });

  it('adjusts its prices to the site conditions', async () => {
    await openEstimateWith([]);
    await startAdding('Add a room');
    await tap('Site conditions');
    await fill('Floor', '3');
    fireEvent.press(await tickBox('No lift'));

    await tap('Save');

    await waitFor(async () =>
      expect(await tickBox('Wall tiles')).toHaveTextContent(/no lift \+6%/),
    );
  });

  it('is taken back whole by Undo', async () => {
    await openEstimateWith([]);
    await startAdding('Add a room');
    await tap(ADD_LINES);
    await headingOf('Bathroom');

    await tap('Undo');

    expect(await screen.findByText('No lines yet')).toBeVisible();
  });

  it('asks before it discards a typed size', async () => {
    await openEstimateWith([]);
    await startAdding('Add a room');
    await fill('Floor area', '7');

    await tap('Back');

    expect(await screen.findByText('Discard what you typed?')).toBeVisible();
  });
});

describe('a line from the book', () => {
  const zones = [
    aZone({ name: 'Kitchen', areaM2: 9.4 }),
    aZone({ name: 'Hall', areaM2: 4, order: 1 }),
  ];

  it('is measured for the chosen zone, and goes there', async () => {
    await openEstimateWith(zones);
    await startAdding('From the price book');
    await tap('Zone, Hall');
    await choose('Kitchen');
    await fill('Search the price book', 'carrelage sol');
    await tap('Floor tiles');

    await tap('Add the line');

    expect(await headingOf('Kitchen')).toBeVisible();
    expect(await rowOf('Floor tiles')).toHaveTextContent(/9\.4 m²/);
  });

  it('has the price that the user saved from a line', async () => {
    await openEstimateWith(zones, { project: { city: 'Paris' } });
    await startAdding('From the price book');
    await fill('Search the price book', 'floor tiles');
    await tap('Floor tiles');
    await fill('Standard price', '99');

    await tap('Save as my price');
    await screen.findByText(/^This is your price/);
    await tap('Close');
    await tap('Discard');

    expect(await rowOf('Floor tiles')).toHaveTextContent(/4 m² × €99\.00/);
  });
});
