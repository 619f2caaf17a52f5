import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { PASSWORD } from '../../../../../test/support/Caller';
import { setUpServer } from '../../../../../test/support/server/setUpServer';

const PROXY = '192.0.2.1';
const HOME = '198.51.100.7';
const OFFICE = '203.0.113.9';
const server = setUpServer({ trustedProxies: [PROXY] });

beforeEach(() => server.query('delete from call_counts'));

interface Origin {
  from?: string;
  forwardedFor?: string;
}

function signIn(email: string, password: string, origin: Origin = {}) {
  const { from = HOME, forwardedFor } = origin;
  return server.running.api.inject({
    method: 'POST',
    url: '/auth/signin',
    remoteAddress: from,
    headers: forwardedFor ? { 'x-forwarded-for': forwardedFor } : {},
    body: { email, password },
  });
}

async function guess(email: string, origin?: Origin) {
  return (await signIn(email, 'a wrong guess', origin)).statusCode;
}

/** As if each call so far had been made this many times. */
function repeatCalls(count: number) {
  return server.query('update call_counts set count = $1', count);
}

describe('the limit on sign-in', () => {
  it('lets 20 wrong passwords through, even of many sent together', async () => {
    const statuses = await Promise.all(
      Array.from({ length: 30 }, () => guess('a@example.com')),
    );

    expect(statuses.filter(status => status !== 429)).toHaveLength(20);
  });

  it('says when to come back', async () => {
    await guess('a@example.com');
    await repeatCalls(20);

    const reply = await signIn('a@example.com', PASSWORD);

    expect(reply.json().code).toBe('rate_limited');
    expect(Number(reply.headers['retry-after'])).toBeGreaterThan(800);
  });

  it('ends with its window', async () => {
    await guess('a@example.com');
    await repeatCalls(20);

    await server.query(
      "update call_counts set expires_at = expires_at - interval '15 minutes'",
    );

    expect(await guess('a@example.com')).toBe(401);
  });

  it('does not count the right password', async () => {
    const { user } = await server.signUp();

    for (let count = 0; count < 20; count++) {
      await signIn(user.email, PASSWORD);
    }

    expect((await signIn(user.email, PASSWORD)).statusCode).toBe(200);
  });

  it('counts every spelling of an email as one', async () => {
    await guess('a@example.com');
    await repeatCalls(20);

    expect(await guess(' A@Example.com')).toBe(429);
  });

  it('does not let one stranger lock the owner out', async () => {
    const { user } = await server.signUp();

    await Promise.all(
      Array.from({ length: 120 }, () => guess(user.email, { from: OFFICE })),
    );

    expect((await signIn(user.email, PASSWORD)).statusCode).toBe(200);
  });

  it('holds for guesses at one email from many addresses', async () => {
    await guess('a@example.com');
    await repeatCalls(100);

    expect(await guess('a@example.com', { from: OFFICE })).toBe(429);
  });
});

describe('the limit on an IP address', () => {
  it.each<[string, Origin, Origin]>([
    ['other emails', { from: HOME }, { from: HOME }],
    ['a forged header', { from: HOME }, { from: HOME, forwardedFor: OFFICE }],
    [
      'a forged header sent through the proxy',
      { from: PROXY, forwardedFor: HOME },
      { from: PROXY, forwardedFor: `${OFFICE}, ${HOME}` },
    ],
    [
      'the rest of an IPv6 network',
      { from: '2001:db8::1' },
      { from: '2001:db8::2' },
    ],
  ])('is not dodged with %s', async (_trick, first, second) => {
    await guess('a@example.com', first);
    await repeatCalls(300);

    expect(await guess('b@example.com', second)).toBe(429);
  });

  it.each([
    ['the trusted proxy', PROXY],
    ['an undeclared proxy on a private network', '10.0.0.2'],
  ])('spares the other users of %s', async (_proxy, from) => {
    await guess('a@example.com', { from, forwardedFor: HOME });
    await repeatCalls(300);

    expect(await guess('b@example.com', { from, forwardedFor: OFFICE })).toBe(
      401,
    );
  });
});

describe.each([
  ['/auth/reset', 10, (email: string) => ({ email })],
  [
    '/auth/reset/confirm',
    50,
    (email: string) => ({ email, code: '1', password: PASSWORD }),
  ],
  ['/support', 20, () => ({ subject: 'Help', message: 'Please' })],
  ['/exports', 300, () => ({ projectId: randomUUID(), format: 'pdf' })],
  ['/ai/certificate', 1_000, () => ({ fileKey: randomUUID() })],
])('the limit on %s', (path, max, bodyFor) => {
  async function aCaller() {
    const caller = await server.signUp();
    return async () =>
      (await caller.send('POST', path, bodyFor(caller.user.email))).status;
  }

  it(`refuses the call after ${max}`, async () => {
    const call = await aCaller();
    await call();
    await repeatCalls(max - 1);

    expect(await call()).not.toBe(429);
    expect(await call()).toBe(429);
  });

  it('spares other users', async () => {
    const [call, callAsAnother] = [await aCaller(), await aCaller()];
    await call();
    await repeatCalls(max);

    expect(await callAsAnother()).not.toBe(429);
  });
});

it('counts nothing for a push of records', async () => {
  const owner = await server.signUp();

  await owner.createProject();

  expect(await server.query('select from call_counts')).toEqual([]);
});
