import type { LineItem } from '@aplomb/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fill, openEstimate, restart, tap } from '../../../../test/support/app';
import {
  aLine,
  anUnpricedLine,
  aPackage,
  aZone,
} from '../../../../test/support/builders';
import { openEstimateWith, rowOf, subtotalOf } from './openEstimateWith';

const PREPARATION = 'Fill and smooth walls';

function paintedWalls(fields: Partial<LineItem> = {}) {
  return aLine({
    label: 'Paint walls',
    serviceCode: 'paint-walls',
    trade: 'painting',
    quantity: 30,
    ...fields,
  });
}

const openReview = () => tap(/to check$/);

describe('forgotten work', () => {
  it('is suggested with its reason', async () => {
    await openEstimateWith([aLine({ serviceCode: 'skim-coat' })]);

    await openReview();

    expect(await screen.findByText(/left bare, ready to paint/)).toBeVisible();
  });

  it('is added once by a double tap', async () => {
    const { onServer } = await openEstimateWith([paintedWalls()]);
    await openReview();
    const add = await rowOf(`Add: ${PREPARATION}`);

    fireEvent.press(add);
    fireEvent.press(add);

    await waitFor(async () =>
      expect(await onServer('lineItem')).toHaveLength(2),
    );
    await waitFor(() =>
      expect(screen.getAllByText(PREPARATION)).toHaveLength(1),
    );
  });

  it('goes to its own zone when two share a name', async () => {
    const [first, second] = [aZone(), aZone({ order: 1 })];
    const painting = aPackage({ zoneId: second.id, trade: 'painting' });
    const line = paintedWalls({ packageId: painting.id });
    await openEstimateWith([first, second, painting, line]);
    await openReview();

    await tap(`Add: ${PREPARATION}`);

    await rowOf(PREPARATION);
    expect(screen.getAllByRole('heading', { name: 'Bathroom' })).toHaveLength(
      1,
    );
  });

  it('stays dismissed after a restart', async () => {
    const { phone } = await openEstimateWith([paintedWalls(), paintedWalls()]);
    await openReview();
    await tap(`Dismiss: ${PREPARATION}`);
    await screen.findByText('Dismissed for this project');

    restart(phone);
    await openEstimate('Flat');
    await openReview();

    expect(await screen.findByText('May be counted twice')).toBeVisible();
    expect(screen.queryByText(PREPARATION)).not.toBeOnTheScreen();
  });

  it('comes back when its dismissal is undone', async () => {
    await openEstimateWith([paintedWalls()]);
    await openReview();
    await tap(`Dismiss: ${PREPARATION}`);
    await waitFor(() =>
      expect(screen.queryByText(PREPARATION)).not.toBeOnTheScreen(),
    );

    await tap('Undo');

    expect(await screen.findByText(PREPARATION)).toBeVisible();
  });
});

it("tops a small job up to its trade's minimum charge", async () => {
  await openEstimateWith([aLine({ trade: 'electrics', unitPriceMid: 100 })]);
  await openReview();

  await tap(/^Add: Top-up to the minimum charge/);

  expect(await subtotalOf('250.00')).toBeVisible();
});

it('leads from doubled work to the line to delete', async () => {
  await openEstimateWith([aLine({ quantity: 2 }), aLine({ quantity: 3 })]);
  await openReview();

  await tap('General · 3 m²');
  await tap('Delete');

  expect(await subtotalOf('200.00')).toBeVisible();
});

describe('an unpriced item', () => {
  const lines = [aLine(), anUnpricedLine({ label: 'Niche' })];

  it('is counted apart, and never shown as 0.00', async () => {
    await openEstimateWith(lines);

    await tap('1 item is left to price, and is not in the total.');

    expect(await screen.findByText('Niche')).toBeVisible();
    expect(screen.queryByText(/€0\.00/)).not.toBeOnTheScreen();
  });

  it('joins the total once it has a price', async () => {
    await openEstimateWith(lines);
    await openReview();
    await tap('Set a price: Niche');
    await fill('Standard price', '60');

    await tap('Save');

    expect(await subtotalOf('160.00')).toBeVisible();
  });

  it('can be edited and left without a price', async () => {
    await openEstimateWith(lines);
    await openReview();
    await tap('Set a price: Niche');
    await fill('Quantity', '4');

    await tap('Save');

    expect(await screen.findByText(/^4 m², left out/)).toBeVisible();
  });
});
