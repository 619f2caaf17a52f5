import { describe, expect, it } from 'vitest';
import { listRoutes } from '../../../../dev/docs/listRoutes';
import { Caller } from '../../../../test/support/Caller';
import { setUpServer } from '../../../../test/support/server/setUpServer';
import { PRIVATE_ROUTES, PUBLIC_ROUTES } from './accessTable';
import { giveHoldings, readHoldings } from './holdings';

const MARK = 'Confidential';
const server = setUpServer();

it('has every route of the server in its table', async () => {
  const routes = (await listRoutes()).map(
    ({ method, url }) => `${method} ${url}`,
  );

  expect([...PUBLIC_ROUTES, ...Object.keys(PRIVATE_ROUTES)].sort()).toEqual(
    routes.sort(),
  );
});

describe.each(Object.entries(PRIVATE_ROUTES))('%s', (route, attempts) => {
  const [method, path] = route.split(' ');

  it.each([
    ['no token', undefined],
    ['a made-up token', 'made-up'],
  ])('refuses a call with %s', async (_case, token) => {
    const reply = await new Caller(server.running.url, token).send(
      method,
      path,
    );

    expect(reply).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it.each(attempts)(
    'shows and changes nothing of a user’s, with $with',
    async attempt => {
      const owner = await server.signUp({ displayName: MARK });
      const stranger = await server.signUp();
      const theirs = await giveHoldings(owner, MARK);
      const own = await giveHoldings(stranger, 'Other');
      const before = await readHoldings(owner, theirs);
      expect(before.file.status).toBe(200);

      const reply = await attempt.call(stranger, theirs, own);

      expect(reply).toMatchObject(attempt.gets);
      expect(JSON.stringify([reply, server.ai.tasks])).not.toContain(MARK);
      expect(await readHoldings(owner, theirs)).toEqual(before);
    },
  );
});

it('refuses a key that the database cannot look up', async () => {
  const owner = await server.signUp();

  expect((await owner.send('GET', '/files/a%00b')).status).toBe(400);
});

it('lets no cache keep a user’s records', async () => {
  const { token } = await server.signUp();

  const { headers } = await fetch(`${server.running.url}/records`, {
    headers: { authorization: `Bearer ${token}` },
  });

  expect(headers.get('cache-control')).toBe('no-store');
});
