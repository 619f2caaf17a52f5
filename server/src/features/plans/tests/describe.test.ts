import {
  isPriced,
  TRADE_NAMES,
  TRADES,
  writtenItemSchema,
  type DescribeReply,
} from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import {
  aLine,
  anUnpricedLine,
  aPackage,
  aZone,
} from '../../../../../test/support/builders';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { ApiError } from '../../../shared/http/ApiError';

const server = setUpServer();

async function describeInBathroom(
  fields = {},
  { lines = [] as object[], language = 'en', note = '' } = {},
) {
  const caller = await server.signUp();
  const { id: projectId } = await caller.createProject();
  const zone = aZone({ projectId, roomType: 'bathroom', areaM2: 6, note });
  const workPackage = aPackage({
    projectId,
    zoneId: zone.id,
    name: 'Tiling',
    ...fields,
  });
  const packageId = workPackage.id;
  await caller.push(
    zone,
    workPackage,
    ...lines.map(line => ({ ...line, projectId, packageId })),
  );
  const { body } = await caller.send('POST', '/ai/describe', {
    packageId,
    language,
  });
  return body as DescribeReply;
}

function codesOf({ items }: DescribeReply) {
  return items.map(item => item.serviceCode);
}

function modelAnswers(answer: object) {
  server.ai.onTask = () => ({
    add: [],
    remove: [],
    otherItems: [],
    ...answer,
  });
}

it('refuses a package that is not approved', async () => {
  expect(await describeInBathroom({ state: 'proposed' })).toMatchObject({
    code: 'not_approved',
  });
});

it('does not find a deleted package', async () => {
  expect(
    await describeInBathroom({ deletedAt: '2026-01-05T10:00:00Z' }),
  ).toMatchObject({ code: 'not_found' });
});

describe('with no model', () => {
  it('measures the usual work in the zone', async () => {
    const { items } = await describeInBathroom();

    expect(items).toContainEqual(
      expect.objectContaining({
        serviceCode: 'floor-tiling',
        quantity: 6,
        unit: 'm2',
      }),
    );
  });

  it('leaves the items unpriced', async () => {
    expect((await describeInBathroom()).items.map(isPriced)).toEqual([
      false,
      false,
      false,
    ]);
  });

  it('writes the four parts of a description', async () => {
    const { description } = await describeInBathroom();

    expect(description.match(/(?<=^## ).*/gm)).toEqual([
      'Scope',
      'Materials',
      'Workmanship',
      'Not included',
    ]);
  });

  it('writes in French', async () => {
    expect(
      (await describeInBathroom({}, { language: 'fr' })).description,
    ).toContain('selon le DTU 52.2');
  });

  it.each(TRADES)('has work for the trade %s', async trade => {
    const { items } = await describeInBathroom({ name: TRADE_NAMES[trade].fr });

    expect(new Set(items.map(item => item.trade))).toEqual(new Set([trade]));
  });

  it('goes by the new name of a renamed package', async () => {
    expect(
      codesOf(
        await describeInBathroom({ name: 'Towel rail', trade: 'tiling' }),
      ),
    ).toEqual(['towel-rail']);
  });

  it('makes a lump sum of work that the book does not have', async () => {
    expect(
      (await describeInBathroom({ name: 'Aquarium' })).items,
    ).toMatchObject([{ label: 'Aquarium', quantity: 1, unit: 'lump' }]);
  });
});

describe('lines that are already there', () => {
  const floor = anUnpricedLine({ serviceCode: 'floor-tiling' });
  const writtenItems = [writtenItemSchema.parse(floor)];

  it('are described without additions when another mode made them', async () => {
    const reply = await describeInBathroom(
      {},
      { lines: [aLine({ label: 'Marble floor', source: 'assistant' })] },
    );

    expect(reply).toMatchObject({
      items: [],
      description: expect.stringContaining('Marble floor'),
    });
  });

  it('are proposed again while untouched', async () => {
    expect(
      codesOf(await describeInBathroom({ writtenItems }, { lines: [floor] })),
    ).toContain('floor-tiling');
  });

  it.each([
    ['edited', [{ ...floor, quantity: 9 }]],
    ['deleted', []],
  ])('are not proposed again once %s', async (_change, lines) => {
    expect(
      codesOf(await describeInBathroom({ writtenItems }, { lines })),
    ).toEqual(['waterproofing', 'wall-tiling']);
  });
});

describe('a model', () => {
  const describeSanitary = () =>
    describeInBathroom(
      { name: 'Sanitary fittings' },
      { note: 'Gut the bathroom, with a bath instead of a shower' },
    );

  it('is not asked when there is no note', async () => {
    await describeInBathroom();

    expect(server.ai.tasks).toEqual([]);
  });

  it('is offered only the work that the note names', async () => {
    await describeSanitary();

    expect(server.ai.tasks[0].messages.at(-1)?.text).toContain(
      'Can add: bath\n',
    );
  });

  it('swaps one service for another', async () => {
    modelAnswers({ add: ['bath'], remove: ['shower-tray'] });

    const codes = codesOf(await describeSanitary());

    expect(codes).toContain('bath');
    expect(codes).not.toContain('shower-tray');
  });

  it('cannot remove work that the note does not mention', async () => {
    modelAnswers({ remove: ['basin-tap'] });

    expect(codesOf(await describeSanitary())).toContain('basin-tap');
  });

  it('has its invalid item dropped and counted', async () => {
    modelAnswers({
      otherItems: [{ label: 'Niche', quantity: -1, unit: 'unit' }],
    });

    expect(await describeSanitary()).toMatchObject({
      description: expect.not.stringContaining('Niche'),
      unreadableCount: 1,
    });
  });

  it('that is too slow fails the call, so that it can be retried', async () => {
    server.ai.onTask = () =>
      Promise.reject(new ApiError('ai_timeout', 'Too slow.'));

    expect(await describeSanitary()).toMatchObject({ code: 'ai_timeout' });
  });
});

it('takes out the usual floor when the note brings another', async () => {
  modelAnswers({ add: ['marble-floor'] });

  const reply = await describeInBathroom({}, { note: 'Marble' });

  expect(codesOf(reply)).not.toContain('floor-tiling');
});

it('does not offer the model what the note turns down', async () => {
  modelAnswers({});

  await describeInBathroom(
    { name: 'Sanitary fittings' },
    { note: 'A bath instead of a shower' },
  );

  expect(server.ai.tasks[0]?.messages.at(-1)?.text).toContain(
    'Can add: bath\n',
  );
});
