import { act, screen, waitFor } from '@testing-library/react-native';
import { choose, fill, setOnline, tap } from '../../../../test/support/app';
import { aLine } from '../../../../test/support/builders';
import {
  bathroom,
  DESCRIBED,
  eventually,
  hall,
  openPlans,
  painting,
  projectId,
  tiling,
} from './support';

const ROW_HEIGHT = 49;

function openStructure(...records: unknown[]) {
  return openPlans(
    [
      bathroom,
      hall,
      { ...tiling, ...DESCRIBED },
      { ...painting, ...DESCRIBED },
      ...records,
    ],
    '2 Structure',
  );
}

function expectTree(...names: string[]) {
  return waitFor(() =>
    expect(
      screen.getAllByTestId(/^handle of/).map(handle => handle.props.testID),
    ).toEqual(names.map(name => `handle of ${name}`)),
  );
}

function drag(name: string, rowCount: number) {
  const handle = screen.getByTestId(`handle of ${name}`).props;
  act(() => {
    handle.onResponderGrant({ nativeEvent: { pageY: 400 } });
    handle.onResponderMove({
      nativeEvent: { pageY: 400 + rowCount * ROW_HEIGHT },
    });
    handle.onResponderRelease();
  });
}

it('adds a zone, offline too', async () => {
  const { phone } = await openStructure();
  setOnline(phone, false);

  await tap('Add a zone');
  await fill('Name', 'Study');
  await fill('Area', '7,5');
  await tap('Save');

  expect(await screen.findByText('Study · 7.5 m²')).toBeVisible();
});

it('asks for the area of a zone that has none', async () => {
  await openStructure();

  await tap('Add its area');
  await fill('Area', '4');
  await tap('Save');

  expect(await screen.findByText('Hall · 4 m²')).toBeVisible();
});

it('adds a package from the list of trades', async () => {
  await openStructure();

  await tap('Add a package to Hall');
  await tap('Electrics');
  await tap('Save');

  await expectTree('Bathroom', 'Tiling', 'Painting', 'Hall', 'Electrics');
});

describe('reordering', () => {
  it('works from the menu, and outdates nothing', async () => {
    await openStructure();

    await tap('Options for Tiling');
    await tap('Move down');

    await expectTree('Bathroom', 'Painting', 'Tiling', 'Hall');
    expect(screen.queryByText('May be outdated')).toBeNull();
  });

  it('takes a dragged package into another zone', async () => {
    await openStructure();

    drag('Tiling', 2.5);

    await expectTree('Bathroom', 'Painting', 'Hall', 'Tiling');
  });

  it('takes a dragged zone with its packages', async () => {
    await openStructure();

    drag('Bathroom', 3.5);

    await expectTree('Hall', 'Bathroom', 'Tiling', 'Painting');
  });
});

describe('a description may be outdated', () => {
  it('once its package is renamed', async () => {
    await openStructure();

    await tap('Tiling');
    await fill('Name', 'Mosaic');
    await tap('Save');

    expect(await screen.findAllByText('May be outdated')).toHaveLength(1);
  });

  it('once its package is moved to another zone', async () => {
    await openStructure();

    await tap('Options for Tiling');
    await tap('Move to another zone');
    await choose('Hall');

    expect(await screen.findAllByText('May be outdated')).toHaveLength(1);
  });

  it("once its zone's area changes", async () => {
    await openStructure();

    await tap('Bathroom · 6 m²');
    await fill('Area', '8');
    await tap('Save');

    expect(await screen.findAllByText('May be outdated')).toHaveLength(2);
  });
});

describe('deleting', () => {
  it.each([
    ['Keep the line', 1],
    ['Delete the line too', 0],
  ])('a package with a line offers "%s"', async (answer, linesLeft) => {
    const { account } = await openStructure(
      aLine({ projectId, packageId: tiling.id }),
    );

    await tap('Options for Tiling');
    await tap('Delete');
    await tap(answer);

    await eventually(account, ({ packages, lines }) =>
      expect([packages.length, lines.length]).toEqual([1, linesLeft]),
    );
  });

  it('a zone can be undone', async () => {
    await openStructure();
    await tap('Options for Bathroom');
    await tap('Delete');
    await expectTree('Hall');

    await tap('Undo');

    await expectTree('Bathroom', 'Tiling', 'Painting', 'Hall');
  });
});
