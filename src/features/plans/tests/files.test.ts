import { screen } from '@testing-library/react-native';
import { choose, setOnline, tap } from '../../../../test/support/app';
import {
  bathroom,
  eventually,
  hall,
  openPlans,
  PLAN,
  readSamplePlan,
  tiling,
} from './support';

const DAMAGED = {
  name: 'torn.pdf',
  bytes: Buffer.from('%PDF-1.7 and nothing more'),
};

it('keeps ten files and names the eleventh', async () => {
  const { phone } = await openPlans();
  phone.documents.willPick(
    ...Array.from({ length: 11 }, (_, index) => ({
      ...PLAN,
      name: `sheet ${index + 1}.pdf`,
    })),
  );

  await tap('Add files');

  expect(await screen.findByText('10 files')).toBeVisible();
  expect(screen.getByText(/“sheet 11.pdf” was left out/)).toBeVisible();
});

it('removes a file', async () => {
  const { phone } = await openPlans();
  phone.documents.willPick(PLAN);
  await tap('Add files');

  await tap('Remove flat.pdf');

  expect(await screen.findByText('Import your plans')).toBeVisible();
});

it('takes files offline, but does not read them', async () => {
  const { phone } = await openPlans();
  setOnline(phone, false);
  phone.documents.willPick(PLAN);

  await tap('Add files');

  expect(
    await screen.findByRole('button', { name: 'Read the plans' }),
  ).toBeDisabled();
});

it('says which of the files is damaged', async () => {
  const { phone } = await openPlans();
  phone.documents.willPick(DAMAGED, PLAN);
  await tap('Add files');
  await screen.findByText('2 files');

  await tap('Read the plans');
  await tap('See why');

  expect(await screen.findByText(/This file is damaged/)).toBeVisible();
  expect(screen.getByText('1 page · 5 rooms read')).toBeVisible();
});

it('doubles nothing when the plans are read again', async () => {
  const { phone } = await openPlans();
  await readSamplePlan(phone);

  await choose('1 Files');
  await tap('Read the plans');
  await screen.findByText('Approve');

  expect(screen.getByText('1 file · 5 zones · 22 packages')).toBeVisible();
});

describe('zones from another mode', () => {
  it('are not doubled, nor are their packages', async () => {
    const { phone } = await openPlans([
      { ...bathroom, name: 'Salle de bains' },
      tiling,
    ]);

    await readSamplePlan(phone);

    expect(
      await screen.findByText('1 file · 5 zones · 22 packages'),
    ).toBeVisible();
  });

  it('take the printed area only if they have none', async () => {
    const { phone, account } = await openPlans([bathroom, hall]);

    await readSamplePlan(phone);

    await eventually(account, ({ zones }) =>
      expect(
        Object.fromEntries(zones.map(zone => [zone.name, zone.areaM2])),
      ).toMatchObject({ Bathroom: 6, Hall: 5.6 }),
    );
  });
});
