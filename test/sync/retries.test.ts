import Fastify from 'fastify';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { SyncScheduler } from '../../src/shared/infrastructure/sync/SyncScheduler';
import { Caller } from '../support/Caller';
import { setUpServer } from '../support/server/setUpServer';
import { remoteOf } from './remoteOf';
import { twoPhones } from './scene';

describe('a push that a proxy answers', () => {
  const server = setUpServer();

  async function answerNextPush(phone, status, body) {
    const proxy = Fastify({ forceCloseConnections: true });
    proxy.put('/records', (_request, reply) => reply.code(status).send(body));
    const url = await proxy.listen({ host: '127.0.0.1', port: 0 });
    onTestFinished(() => proxy.close());
    vi.spyOn(phone.remote, 'push').mockImplementationOnce(records =>
      remoteOf(new Caller(url)).push(records),
    );
  }

  it.each([
    [408, '<h1>Request Timeout</h1>'],
    [429, { code: 'rate_limited', message: 'Too many calls.' }],
    [500, { code: 'internal_error', message: 'Something went wrong.' }],
    [502, '<h1>Bad Gateway</h1>'],
    [200, '<h1>Hotel Wi-Fi</h1>'],
    [200, { portal: 'Hotel Wi-Fi' }],
  ])('is sent again after %i %j', async (status, body) => {
    const { phone, line, onServer } = await twoPhones(server);
    await answerNextPush(phone, status, body);
    await phone.change(line, { quantity: 2 });
    await expect(phone.sync()).rejects.toThrow();

    await phone.sync();

    expect(await onServer(line)).toMatchObject({ quantity: 2 });
  });

  it('is set aside after a 413', async () => {
    const { phone, line } = await twoPhones(server);
    await answerNextPush(phone, 413, '<h1>Request Entity Too Large</h1>');
    await phone.change(line, { quantity: 2 });

    await phone.sync();

    expect(await phone.app.setAside.list()).toMatchObject([
      { refusal: 'too_large' },
    ]);
  });
});

describe('the scheduler', () => {
  const run = vi.fn();

  beforeEach(() => {
    vi.useFakeTimers({ now: 0 });
    run.mockReset();
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  it('doubles the wait after each failure, up to 30 s', async () => {
    const seconds = [];
    run.mockImplementation(async () => {
      seconds.push(Date.now() / 1000);
      throw new Error('no signal');
    });

    new SyncScheduler({ run }).syncInBackground();
    await vi.advanceTimersByTimeAsync(100_000);

    expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it('stops trying once a sync succeeds', async () => {
    run.mockRejectedValueOnce(new Error('no signal'));

    new SyncScheduler({ run }).syncInBackground();
    await vi.advanceTimersByTimeAsync(100_000);

    expect(run).toHaveBeenCalledTimes(2);
  });

  it('sends a burst of edits in one sync', async () => {
    const scheduler = new SyncScheduler({ run });

    scheduler.syncSoon();
    scheduler.syncSoon();
    await vi.advanceTimersByTimeAsync(1_000);

    expect(run).toHaveBeenCalledTimes(1);
  });

  it('plans nothing once it is stopped', async () => {
    run.mockRejectedValue(new Error('no signal'));
    const scheduler = new SyncScheduler({ run });
    scheduler.syncInBackground();

    scheduler.stop();
    await vi.advanceTimersByTimeAsync(100_000);

    expect(run).toHaveBeenCalledTimes(1);
  });
});
