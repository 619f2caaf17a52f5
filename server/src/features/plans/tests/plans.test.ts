import type { PlansReply } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { drawSamplePlan } from '../../../../../dev/samples/plan/flat';
import { setUpServer } from '../../../../../test/support/server/setUpServer';

const server = setUpServer();
const PLAN = await drawSamplePlan();
const DAMAGED = Buffer.from('%PDF-1.7 and nothing more');

async function propose({
  files = [PLAN],
  ...fields
}: { files?: Buffer[]; note?: string; language?: string } = {}) {
  const caller = await server.signUp();
  const { id: projectId } = await caller.createProject();
  const uploads = await Promise.all(
    files.map(file => caller.upload(projectId, file)),
  );
  const fileKeys = uploads.map(upload => upload.body.key);
  const { body } = await caller.send('POST', '/ai/plans', {
    projectId,
    fileKeys,
    ...fields,
  });
  return body as PlansReply;
}

function zoneNamed({ zones }: PlansReply, name: string) {
  const zone = zones.find(candidate => candidate.name === name);
  return (
    zone && {
      areaM2: zone.areaM2,
      packages: zone.packages.map(each => each.name),
    }
  );
}

function modelNames(...zones: object[]) {
  server.ai.onTask = () => ({
    zones: zones.map(zone => ({ work: 'none', trades: [], ...zone })),
    otherRooms: 'none',
  });
}

describe('with no model', () => {
  it('gives each room its printed area and its usual packages', async () => {
    expect(zoneNamed(await propose(), 'Bedroom')).toEqual({
      areaM2: 13.2,
      packages: ['Strip-out and waste', 'Electrics', 'Painting', 'Floors'],
    });
  });

  it('names the packages in French', async () => {
    expect(
      zoneNamed(await propose({ language: 'fr' }), 'Bedroom')?.packages,
    ).toContain('Peinture');
  });

  it('says that no model chose the work', async () => {
    expect((await propose({ note: 'Only paint' })).isFromModel).toBe(false);
  });
});

describe('files', () => {
  it('that show the same rooms give them once', async () => {
    expect((await propose({ files: [PLAN, PLAN] })).zones).toHaveLength(5);
  });

  it('are read beside a damaged one', async () => {
    const { files } = await propose({ files: [DAMAGED, PLAN] });

    expect(files).toMatchObject([
      { failure: 'damaged_file' },
      { roomCount: 5 },
    ]);
  });

  it('are refused with the cause when none can be opened', async () => {
    expect(await propose({ files: [DAMAGED] })).toMatchObject({
      code: 'damaged_file',
    });
  });

  it('are refused past ten', async () => {
    expect(await propose({ files: Array(11).fill(PLAN) })).toMatchObject({
      code: 'invalid_request',
    });
  });

  it('of another user are not found', async () => {
    const [owner, caller] = [await server.signUp(), await server.signUp()];
    const upload = await owner.upload((await owner.createProject()).id, PLAN);
    const request = {
      projectId: (await caller.createProject()).id,
      fileKeys: [upload.body.key],
    };

    expect((await caller.send('POST', '/ai/plans', request)).status).toBe(404);
  });
});

describe('a model', () => {
  it('gets the rooms, the note and the page', async () => {
    await propose({ note: 'New windows' });

    expect(server.ai.tasks[0].messages.at(-1)).toMatchObject({
      text: expect.stringMatching(/"Kitchen".*"New windows"/s),
      images: [expect.any(Uint8Array)],
    });
  });

  it('chooses the work of each room', async () => {
    modelNames({ name: 'Cuisine', trades: ['windows'] });

    const reply = await propose({ note: 'Only the kitchen window' });

    expect(reply.zones.filter(zone => zone.packages.length > 0)).toMatchObject([
      { name: 'Kitchen', packages: [{ trade: 'windows' }] },
    ]);
  });

  it('cannot add a room that neither the plans nor the note name', async () => {
    modelNames({ name: 'Study', trades: ['windows'] });

    expect((await propose({ note: 'Repaint it all' })).zones).toHaveLength(5);
  });

  it('cannot change an area that was read', async () => {
    modelNames({ name: 'Kitchen', areaM2: 30 });

    expect(zoneNamed(await propose(), 'Kitchen')?.areaM2).toBe(9.4);
  });

  it('cannot give a room an area that the note gives to something else', async () => {
    modelNames({ name: 'Study', areaM2: 55 });

    expect(
      zoneNamed(
        await propose({ note: 'A flat of 55 m², with a study' }),
        'Study',
      ),
    ).toEqual({ packages: [] });
  });

  it('can give a room the area that the note gives it', async () => {
    modelNames({ name: 'Study', areaM2: 7.5 });

    expect(
      zoneNamed(await propose({ note: 'Add a study of 7,5 m²' }), 'Study')
        ?.areaM2,
    ).toBe(7.5);
  });

  it('cannot count the whole home on top of its rooms', async () => {
    modelNames({ name: 'Whole home', work: 'gut', trades: ['roof'] });

    expect(
      zoneNamed(await propose({ note: 'Redo it all' }), 'Whole home')?.packages,
    ).toEqual(['Roof']);
  });

  it('has its invalid zone dropped and counted', async () => {
    modelNames({ name: '' }, { name: 'Kitchen' });

    expect(await propose()).toMatchObject({
      isFromModel: true,
      unreadableCount: 1,
    });
  });
});
