import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { eventually } from '../../../../../test/support/server/eventually';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { testServerOptions } from '../../../../../test/support/server/testServerOptions';
import { startServer } from '../../../app/startServer';
import { ApiError } from '../../../shared/http/ApiError';
import { freeAbandonedJobs } from '../../../shared/jobs/freeAbandonedJobs';
import { CONCURRENT_JOBS } from '../../../shared/jobs/startJobs';
import { aPicture, aRoomOf } from './studio';

const server = setUpServer();
let room;

beforeEach(async () => {
  server.ai.onEdit = () => aPicture('red');
  room = await aRoomOf(await server.signUp());
});

const lastWords = () =>
  server.ai.edits.map(edit => edit.prompt.split('\n').at(-1));
const noJobsLeft = () =>
  vi.waitUntil(
    async () =>
      (
        await server.query(
          "select from graphile_worker.jobs where task_identifier = 'render'",
        )
      ).length === 0,
    { timeout: 50_000 },
  );

/** Makes the model hold every "slow" render until the test releases it, or ends. */
function holdSlowRenders() {
  let release;
  const released = new Promise(resolve => (release = resolve));
  server.ai.onEdit = async ({ prompt }) => {
    if (prompt.includes('"slow"')) {
      await released;
    }
    return aPicture('red');
  };
  const finish = () => {
    release();
    return noJobsLeft();
  };
  onTestFinished(finish);
  return finish;
}

function timeOutOnce() {
  server.ai.onEdit = vi
    .fn(() => aPicture('red'))
    .mockRejectedValueOnce(new ApiError('ai_timeout', 'Too slow.'));
}

it('answers 202 with the queued rendering', async () => {
  expect(await room.request()).toMatchObject({
    status: 202,
    body: { type: 'rendering', status: 'queued', version: 1 },
  });
  await noJobsLeft();
});

it('takes a null parent for none', async () => {
  expect((await room.request({ parentId: null })).status).toBe(202);
  await noJobsLeft();
});

it('mails a reset code ahead of the renders that wait', async () => {
  holdSlowRenders();
  const { email } = room.owner.user;
  let endFirstRender;
  server.ai.onEdit = vi
    .fn(server.ai.onEdit)
    .mockReturnValueOnce(new Promise(resolve => (endFirstRender = resolve)));
  for (let count = 0; count <= CONCURRENT_JOBS; count++) {
    await (await aRoomOf(room.owner)).render({ prompt: 'slow' });
  }
  await room.owner.send('POST', '/auth/reset', { email });

  endFirstRender(aPicture('red'));

  await eventually(() => expect(server.outbox.about(email)).toHaveLength(1));
});

it("runs a project's renders one at a time and in order, across two servers", async () => {
  const second = await startServer({
    ...testServerOptions(server.databaseUrl),
    ai: server.ai,
    fileStore: server.fileStore,
  });
  onTestFinished(() => second.stop());
  const events = [];
  server.ai.onEdit = async ({ prompt }) => {
    events.push(`start ${prompt.at(-2)}`);
    await sleep(100);
    events.push('end');
    return aPicture('red');
  };

  for (const prompt of ['a', 'b', 'c']) {
    await room.render({ prompt });
  }
  await noJobsLeft();

  expect(events).toEqual([
    'start a',
    'end',
    'start b',
    'end',
    'start c',
    'end',
  ]);
});

it("does not make one project wait for another's", async () => {
  holdSlowRenders();
  const other = await aRoomOf(room.owner);
  const slow = await room.once(
    await room.render({ prompt: 'slow' }),
    'rendering',
  );

  await other.once(await other.render(), 'done');

  expect(await room.stored(slow)).toMatchObject({ status: 'rendering' });
});

it('frees the queue after a timeout', async () => {
  timeOutOnce();
  const first = await room.render();

  await room.once(await room.render(), 'done');

  expect(await room.stored(first)).toMatchObject({
    status: 'failed',
    failure: 'ai_timeout',
  });
});

it('retries a failed render as the same version', async () => {
  timeOutOnce();
  const { id } = await room.once(await room.render(), 'failed');

  expect(await room.once(await room.render({ id }), 'done')).toMatchObject({
    id,
    version: 1,
  });
});

it('renders a request that is sent twice only once', async () => {
  const id = randomUUID();

  await Promise.all([room.render({ id }), room.render({ id })]);
  await noJobsLeft();

  expect(lastWords()).toEqual(['"calm"']);
});

it('does not overwrite another record that has the id', async () => {
  const { status } = await room.request({ id: room.project.id });

  expect(status).toBe(400);
  expect(await room.stored(room.project)).toMatchObject({ type: 'project' });
});

it('refuses a 21st waiting render, and names the limit', async () => {
  holdSlowRenders();
  for (let count = 0; count < 20; count++) {
    await room.render({ prompt: 'slow' });
  }

  expect(await room.render()).toEqual({
    code: 'too_many_renders',
    message: expect.stringContaining('20'),
  });
});

it.each(['project', 'rendering'])(
  'discards the result for a deleted %s',
  async type => {
    const finish = holdSlowRenders();
    const rendering = await room.once(
      await room.render({ prompt: 'slow' }),
      'rendering',
    );
    const deletedAt = new Date(Date.now() + 1_000).toISOString();
    await room.owner.push({
      ...(type === 'project' ? room.project : rendering),
      deletedAt,
      updatedAt: deletedAt,
    });
    const filesBefore = server.fileStore.blobs.size;

    await finish();

    expect(server.fileStore.blobs.size).toBeLessThanOrEqual(filesBefore);
  },
);

it('takes up a render that a dead server left locked', async () => {
  holdSlowRenders();
  const abandoned = await room.render({ prompt: 'slow' });
  await vi.waitUntil(() => server.ai.edits.length === 1, { timeout: 20_000 });
  server.ai.onEdit = () => aPicture('red');
  await server.query(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '2 minutes'",
  );

  await freeAbandonedJobs(server.context.db);

  expect(await room.once(abandoned, 'done')).toHaveProperty('imageKey');
});
