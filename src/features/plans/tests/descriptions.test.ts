import { screen } from '@testing-library/react-native';
import {
  choose,
  fill,
  restart,
  setOnline,
  tap,
} from '../../../../test/support/app';
import { anUnpricedLine } from '../../../../test/support/builders';
import {
  bathroom,
  DESCRIBED,
  eventually,
  openPlans,
  painting,
  projectId,
  tiling,
} from './support';

async function describeTiling(zone = bathroom) {
  const opened = await openPlans([zone, tiling], '2 Structure');
  await tap('Approve');
  await screen.findByText('Bathroom · package 1 of 1');
  return opened;
}

function anItem(fields = {}) {
  return anUnpricedLine({ projectId, packageId: tiling.id, ...fields });
}

it('resumes the run after a restart', async () => {
  const { phone } = await openPlans(
    [bathroom, tiling, painting],
    '2 Structure',
  );
  setOnline(phone, false);
  await tap('Approve');
  await screen.findByText('Writing resumes when the connection is back.');

  restart(phone);
  setOnline(phone, true);
  await tap('Flat');
  await tap('Plans');

  expect(await screen.findByText('2 of 2 described')).toBeVisible();
});

it('retries one failed package alone', async () => {
  const failed = { writing: 'failed', failure: 'ai_timeout' };
  await openPlans([
    bathroom,
    { ...tiling, ...failed },
    { ...painting, ...failed },
  ]);

  await tap('Retry Painting');

  expect(await screen.findByText('1 of 2 described')).toBeVisible();
  expect(screen.getByText('No answer after 60 seconds.')).toBeVisible();
});

it('says that an item could not be read', async () => {
  await describeTiling({ ...bathroom, note: 'With an invalid item' });

  expect(screen.getByText('1 item could not be read')).toBeVisible();
});

it('shows an edited description as rich text', async () => {
  await describeTiling();

  await tap('Edit the description');
  await fill('Description', '## Access\n- By the yard');
  await tap('Save');

  expect(await screen.findByRole('heading', { name: 'Access' })).toBeVisible();
});

it('adds an item without a price', async () => {
  await describeTiling();

  await tap('Add an item');
  await fill('Label', 'Niche');
  await tap('Save');

  expect(await screen.findByText('Price 4 items')).toBeVisible();
});

describe('rewriting', () => {
  it("asks before it replaces the user's text", async () => {
    await openPlans([
      bathroom,
      { ...tiling, ...DESCRIBED, isDescriptionEdited: true },
    ]);
    await tap('Tiling');

    await tap('Rewrite');

    expect(await screen.findByText('Replace your text?')).toBeVisible();
  });

  it('measures again all but the items that the user edited', async () => {
    const { account } = await describeTiling();
    await tap('Wall tiles');
    await fill('Quantity', '11');
    await tap('Save');
    await tap('Back');
    await choose('2 Structure');
    await tap('Bathroom · 6 m²');
    await fill('Area', '8');
    await tap('Save');
    await choose('3 Descriptions');
    await tap('Tiling');

    await tap('Rewrite');

    await eventually(account, ({ lines }) =>
      expect(
        lines
          .filter(line => /^(Floor|Wall)/.test(line.label))
          .map(line => `${line.label} ${line.quantity}`)
          .sort(),
      ).toEqual(['Floor tiles 8', 'Wall tiles 11']),
    );
  });
});

describe('pricing', () => {
  const described = [
    bathroom,
    { ...tiling, ...DESCRIBED },
    { ...painting, ...DESCRIBED },
  ];

  it("sends a package's items to the estimate once", async () => {
    const { account } = await describeTiling();

    await tap('Price 3 items');

    await eventually(account, ({ lines }) =>
      expect(lines).toMatchObject(
        Array(3).fill({ source: 'plans', priceOrigin: { kind: 'book' } }),
      ),
    );
  });

  it('prices the items of all packages together', async () => {
    await openPlans([
      ...described,
      anItem({ serviceCode: 'wall-tiling' }),
      anItem({ serviceCode: 'paint-walls', packageId: painting.id }),
    ]);

    await tap('Price 2 items');

    expect(
      await screen.findByText('2 items sent to the estimate'),
    ).toBeVisible();
  });

  it('works offline', async () => {
    const { phone } = await describeTiling();
    setOnline(phone, false);

    await tap('Price 3 items');

    expect(
      await screen.findByText('3 items sent to the estimate'),
    ).toBeVisible();
  });

  it.each([
    ['outside the book', {}],
    [
      "in another unit than the book's",
      { serviceCode: 'wall-tiling', unit: 'lump' },
    ],
  ])('asks for the price of an item %s', async (_case, fields) => {
    await openPlans([...described, anItem(fields)]);

    await tap('Price 1 item');

    expect(
      await screen.findByText('1 item is not in the price book.'),
    ).toBeVisible();
  });
});
