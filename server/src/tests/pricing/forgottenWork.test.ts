import { reviewEstimate, type Proposal, type Room } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { aLine, aPackage, aZone } from '../../../../test/support/builders';
import { aDraft, context, reviewDrafts } from './realBook';

const BATHROOM: Room = { name: 'Bathroom', roomType: 'bathroom', areaM2: 5 };
const BEDROOM: Room = { name: 'Bedroom', roomType: 'bedroom', areaM2: 12 };

const suggested = (code: string, drafts: Proposal[]) =>
  reviewDrafts(drafts).suggestions.filter(
    ({ line }) => line.serviceCode === code,
  );

it.each([
  ['remove-floor-tiles', 'floor-tiling'],
  ['waterproofing', 'wall-tiling'],
  ['floor-levelling', 'vinyl-floor'],
  ['waste-removal', 'remove-partition'],
  ['scaffolding', 'facade-render'],
  ['humidity-ventilation', 'pvc-window'],
  ['structural-study', 'bearing-wall-opening'],
])('suggests %s with %s', (forgotten, present) => {
  expect(suggested(forgotten, [aDraft(present, BATHROOM)])).toHaveLength(1);
});

it('sizes a suggestion like the line that calls for it, in the same room', () => {
  const drafts = [aDraft('laminate-floor', BEDROOM, 7)];

  expect(suggested('floor-underlay', drafts)).toMatchObject([
    { room: BEDROOM, line: { quantity: 7 } },
  ]);
});

it('suggests half the skirting when half the floor is new', () => {
  const room = { ...BEDROOM, lengthM: 4, widthM: 3 };

  expect(
    suggested('skirting-board', [aDraft('laminate-floor', room, 6)]),
  ).toMatchObject([{ line: { quantity: 6.55 } }]);
});

it('sizes waste from what is stripped out, by the half cubic metre', () => {
  const drafts = [
    aDraft('strip-bathroom', BATHROOM),
    aDraft('remove-wall-tiles', BATHROOM),
  ];

  expect(suggested('waste-removal', drafts)).toMatchObject([
    { line: { quantity: 2.5 } },
  ]);
});

it('does not size waste from the hours that stripping out takes', () => {
  const byTheHour: Proposal = {
    ...aDraft('strip-bathroom', BATHROOM, 16),
    unit: 'hour',
  };

  expect(suggested('waste-removal', [byTheHour])).toMatchObject([
    { line: { quantity: 0.5 } },
  ]);
});

it('does not level a floor that is to get a screed', () => {
  const drafts = [
    aDraft('wet-underfloor-heating', BEDROOM),
    aDraft('floor-tiling', BEDROOM),
  ];

  expect(suggested('floor-levelling', drafts)).toEqual([]);
});

it('does not fill and smooth new plasterboard', () => {
  const drafts = [
    aDraft('internal-wall-insulation', BEDROOM, 8),
    aDraft('paint-walls', BEDROOM, 8),
  ];

  expect(suggested('wall-preparation', drafts)).toEqual([]);
});

describe('scaffolding', () => {
  const HOUSE: Room = { name: 'House', roomType: 'home', areaM2: 96 };
  const areaFor = (...drafts: Proposal[]) =>
    suggested('scaffolding', drafts)[0].line.quantity;

  it('spans the openings that the work on the wall leaves out', () => {
    expect(areaFor(aDraft('facade-painting', HOUSE, 50))).toBe(55);
  });

  it('serves every coat on a wall', () => {
    expect(
      areaFor(
        aDraft('facade-render', HOUSE, 50),
        aDraft('facade-painting', HOUSE, 50),
      ),
    ).toBe(55);
  });

  it('goes up against each wall that is worked on', () => {
    expect(
      areaFor(
        aDraft('facade-painting', { name: 'North' }, 40),
        aDraft('facade-painting', { name: 'South' }, 60),
      ),
    ).toBe(110);
  });

  it('goes round the whole house for a roof, beside a patch of facade', () => {
    expect(
      areaFor(aDraft('reroof', HOUSE), aDraft('facade-painting', HOUSE, 10)),
    ).toBe(40 * 2.8);
  });
});

it('asks for no waterproofing behind tiles in a dry room', () => {
  expect(suggested('waterproofing', [aDraft('wall-tiling', BEDROOM)])).toEqual(
    [],
  );
});

it('is content with another service that meets the need', () => {
  const drafts = [
    aDraft('pvc-window', BEDROOM),
    aDraft('heat-recovery-ventilation'),
  ];

  expect(suggested('humidity-ventilation', drafts)).toEqual([]);
});

it('is content with a bundle that includes the work', () => {
  const drafts = [
    aDraft('toilet', BATHROOM),
    aDraft('strip-bathroom', BATHROOM),
  ];

  expect(suggested('remove-toilet', drafts)).toEqual([]);
});

it('is not content with the same work in another room', () => {
  const drafts = [
    aDraft('vinyl-floor', BEDROOM),
    aDraft('floor-levelling', BATHROOM),
  ];

  expect(suggested('floor-levelling', drafts)).toHaveLength(1);
});

it('suggests one ventilation system for windows in several rooms', () => {
  const drafts = [
    aDraft('pvc-window', BEDROOM),
    aDraft('pvc-window', BATHROOM),
  ];

  expect(suggested('humidity-ventilation', drafts)).toHaveLength(1);
});

describe('with stored lines', () => {
  const zone = aZone(BEDROOM);
  const painting = aPackage({ zoneId: zone.id });
  const parts = {
    zones: [zone],
    packages: [painting],
    lines: [aLine({ packageId: painting.id, serviceCode: 'paint-ceiling' })],
  };

  it('keeps a dismissal after the zone is renamed', () => {
    const keys = reviewEstimate(parts, [], context).suggestions.map(
      ({ key }) => key,
    );
    const renamed = { ...parts, zones: [{ ...zone, name: 'Nursery' }] };

    expect(keys).toHaveLength(1);
    expect(reviewEstimate(renamed, keys, context).suggestions).toEqual([]);
  });

  it('counts a draft with the zone of the same name', () => {
    const drafts = [aDraft('ceiling-preparation', { name: 'BEDROOM' }, 30)];

    expect(
      reviewEstimate({ ...parts, drafts }, [], context).suggestions,
    ).toEqual([]);
  });
});

it('does not suggest for a room what it suggests for the whole home', () => {
  const home: Room = { name: 'Home', roomType: 'home', areaM2: 50 };
  const drafts = [aDraft('vinyl-floor', home), aDraft('vinyl-floor', BEDROOM)];

  expect(suggested('floor-levelling', drafts)).toMatchObject([{ room: home }]);
});
