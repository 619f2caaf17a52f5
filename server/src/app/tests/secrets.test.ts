import { beforeEach, describe, expect, it } from 'vitest';
import { PASSWORD } from '../../../../test/support/Caller';
import { eventually } from '../../../../test/support/server/eventually';
import { resetCodeIn } from '../../../../test/support/server/Outbox';
import { setUpServer } from '../../../../test/support/server/setUpServer';

const SECRET = 'hush-hush';
let log = '';
const server = setUpServer({
  log: { level: 'trace', stream: { write: line => (log += line) } },
});

beforeEach(() => {
  log = '';
});

describe('logs and error replies', () => {
  it('hold no password, token or reset code', async () => {
    const owner = await server.signUp();
    const { email } = owner.user;
    await owner.send('POST', '/auth/reset', { email });
    const code = await eventually(() => resetCodeIn(server.outbox.mails[0]));

    await owner.send('POST', '/auth/reset/confirm', {
      email,
      code,
      password: SECRET,
    });

    expect(log).toContain('/auth/reset/confirm');
    expect(log).not.toMatch(
      new RegExp([PASSWORD, SECRET, owner.token, code].join('|')),
    );
  });

  it.each([
    ['a refused query', `/records?since=${SECRET}`],
    ['an unknown file', `/files/${SECRET}`],
    ['an unknown route', `/nowhere?token=${SECRET}`],
    ['a malformed address', `/files/%zz${SECRET}?token=${SECRET}`],
  ])('hold no parameter of %s', async (_case, path) => {
    const owner = await server.signUp();

    const { body } = await owner.send('GET', path);

    expect(Object.keys(body)).toEqual(['code', 'message']);
    expect(log + body.message).not.toContain(SECRET);
  });

  it('do not quote a malformed body', async () => {
    const response = await server.anonymous().fetch('/auth/signin', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"password": ${SECRET}}`,
    });

    expect(response.status).toBe(400);
    expect(log + (await response.text())).not.toContain(SECRET);
  });

  it('hold no parameter of a query that fails', async () => {
    const owner = await server.signUp();
    await server.query('alter table users add check (company is null)');

    const { body } = await owner.send('PATCH', '/account', { company: SECRET });

    expect(log).toContain('QueryError');
    expect(log + body.message).not.toContain(SECRET);
  });
});
