import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Caller, PASSWORD } from '../../../../../test/support/Caller';
import { databaseText } from '../../../../../test/support/server/databaseText';
import { eventually } from '../../../../../test/support/server/eventually';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { addJob } from '../../../shared/jobs/addJob';

const server = setUpServer();

function signUp(fields = {}) {
  return server.anonymous().send('POST', '/auth/signup', {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName: 'Test user',
    ...fields,
  });
}

function signIn(email: string, password = PASSWORD) {
  return server.anonymous().send('POST', '/auth/signin', { email, password });
}

function letDaysPass(days: number) {
  return server.query(
    "update sessions set expires_at = expires_at - $1 * interval '1 day'",
    days,
  );
}

describe('signing up', () => {
  it('gives a token that opens the account', async () => {
    const owner = await server.signUp({ role: 'professional' });

    const { body } = await owner.send('GET', '/account');

    expect(body).toMatchObject({ id: owner.user.id, role: 'professional' });
  });

  it('stores the password as an argon2id hash', async () => {
    const { user } = await server.signUp();

    const [row] = await server.query(
      'select * from users where id = $1',
      user.id,
    );

    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });

  it('stores no token in clear', async () => {
    const { token } = await server.signUp();

    expect(await databaseText(server)).not.toContain(token);
  });

  it('refuses an email that is taken, whatever its case', async () => {
    const { user } = await server.signUp();

    const { body } = await signUp({ email: user.email.toUpperCase() });

    expect(body.code).toBe('email_taken');
  });

  it.each([
    ['a malformed email', { email: 'name@' }],
    ['a short password', { password: 'short' }],
    ['a blank name', { displayName: '  ' }],
  ])('refuses %s', async (_problem, fields) => {
    expect((await signUp(fields)).status).toBe(400);
  });

  it('drops a NUL from the name', async () => {
    const { body } = await signUp({ displayName: 'Pasted\0 name' });

    expect(body.user.displayName).toBe('Pasted name');
  });
});

describe('signing in', () => {
  it('ignores the case and outer spaces of the email', async () => {
    const { user } = await server.signUp();

    const { body } = await signIn(` ${user.email.toUpperCase()} `);

    expect(body.user).toEqual(user);
  });

  it('accepts either spelling of an accent in the password', async () => {
    const { user } = await server.signUp({ password: 'r\u00e9novation' });

    expect((await signIn(user.email, 're\u0301novation')).status).toBe(200);
  });

  it('refuses a wrong password', async () => {
    const { user } = await server.signUp();

    expect(await signIn(user.email, 'another password')).toMatchObject({
      status: 401,
      body: { code: 'wrong_credentials' },
    });
  });

  it('answers an unknown email as it does a wrong password', async () => {
    const { user } = await server.signUp();

    expect(await signIn('nobody@example.com')).toEqual(
      await signIn(user.email, 'another password'),
    );
  });
});

describe('a token', () => {
  it('expires after 90 days without use', async () => {
    const owner = await server.signUp();

    await letDaysPass(91);

    expect((await owner.send('GET', '/account')).status).toBe(401);
  });

  it('is swept away once it has expired', async () => {
    await server.signUp();
    await letDaysPass(91);
    const { user } = await server.signUp();

    await addJob(server.context.db, 'removeExpiredRows', {});

    await eventually(async () =>
      expect(await server.query('select user_id from sessions')).toEqual([
        { user_id: user.id },
      ]),
    );
  });

  it('lasts through a year of weekly use', async () => {
    const owner = await server.signUp();

    for (let week = 0; week < 52; week++) {
      await letDaysPass(7);
      await owner.send('GET', '/records');
    }

    expect((await owner.send('GET', '/account')).status).toBe(200);
  });
});

describe('signing out', () => {
  it('ends the session', async () => {
    const owner = await server.signUp();

    await owner.send('POST', '/auth/signout');

    expect((await owner.send('GET', '/account')).status).toBe(401);
  });

  it('leaves other devices signed in', async () => {
    const phone = await server.signUp();
    const { body } = await signIn(phone.user.email);
    const tablet = new Caller(phone.url, body.token);

    await phone.send('POST', '/auth/signout');

    expect((await tablet.send('GET', '/account')).status).toBe(200);
  });

  it('works with a JSON content type and no body', async () => {
    const owner = await server.signUp();

    const response = await owner.fetch('/auth/signout', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
    });

    expect(response.status).toBe(204);
  });
});
