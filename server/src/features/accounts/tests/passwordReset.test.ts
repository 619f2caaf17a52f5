import { describe, expect, it } from 'vitest';
import { Caller, PASSWORD } from '../../../../../test/support/Caller';
import { databaseText } from '../../../../../test/support/server/databaseText';
import { eventually } from '../../../../../test/support/server/eventually';
import { resetCodeIn } from '../../../../../test/support/server/Outbox';
import { setUpServer } from '../../../../../test/support/server/setUpServer';

const NEW_PASSWORD = 'a brand new password';
const server = setUpServer({ log: { level: 'silent' } });

function post(path: string, body: object) {
  return server.anonymous().send('POST', path, body);
}

async function askForMail(email: string, language?: string) {
  const count = server.outbox.about(email).length;
  await post('/auth/reset', { email, language });
  await eventually(() =>
    expect(server.outbox.about(email)).toHaveLength(count + 1),
  );
  return server.outbox.about(email)[count];
}

async function anOwnerWithCode() {
  const owner = await server.signUp();
  const { email } = owner.user;
  return { owner, email, code: resetCodeIn(await askForMail(email)) };
}

function confirm(email: string, code: string, password = NEW_PASSWORD) {
  return post('/auth/reset/confirm', { email, code, password });
}

function confirmAtOnce(count: number, email: string, code: string) {
  return Promise.all(Array.from({ length: count }, () => confirm(email, code)));
}

describe('asking for a reset code', () => {
  it('gives an unknown address the same reply', async () => {
    const { user } = await server.signUp();

    expect(await post('/auth/reset', { email: 'nobody@example.com' })).toEqual(
      await post('/auth/reset', { email: user.email }),
    );
  });

  it('mails nothing to an unknown address', async () => {
    await post('/auth/reset', { email: 'nobody@example.com' });
    await eventually(async () =>
      expect(await server.query('select from graphile_worker.jobs')).toEqual(
        [],
      ),
    );

    expect(server.outbox.about('nobody@example.com')).toEqual([]);
  });

  it.each([
    [undefined, 'Reset your Aplomb password'],
    ['fr', 'Réinitialisez votre mot de passe Aplomb'],
  ])('writes in the language %s', async (language, subject) => {
    const { user } = await server.signUp();

    expect(await askForMail(user.email, language)).toMatchObject({ subject });
  });

  it('keeps no code in clear, even while its mail waits', async () => {
    const { user } = await server.signUp();
    server.outbox.isDown = true;

    await post('/auth/reset', { email: user.email });
    const code = await eventually(() => resetCodeIn(server.outbox.refused[0]));

    expect(await databaseText(server)).not.toContain(code);
  });

  it('voids the code before', async () => {
    const { email, code } = await anOwnerWithCode();

    await askForMail(email);

    expect((await confirm(email, code)).status).toBe(400);
  });
});

describe('confirming a reset', () => {
  it('replaces the password', async () => {
    const { email, code } = await anOwnerWithCode();

    await confirm(email, code);

    expect([
      await post('/auth/signin', { email, password: PASSWORD }),
      await post('/auth/signin', { email, password: NEW_PASSWORD }),
    ]).toMatchObject([{ status: 401 }, { status: 200 }]);
  });

  it('signs this device in', async () => {
    const { owner, email, code } = await anOwnerWithCode();

    const device = new Caller(
      owner.url,
      (await confirm(email, code)).body.token,
    );

    expect((await device.send('GET', '/account')).body).toEqual(owner.user);
  });

  it('signs other devices out', async () => {
    const { owner, email, code } = await anOwnerWithCode();

    await confirm(email, code);

    expect((await owner.send('GET', '/account')).status).toBe(401);
  });

  it('takes a code typed with spaces', async () => {
    const { email, code } = await anOwnerWithCode();

    const { status } = await confirm(
      email,
      ` ${code.slice(0, 4)} ${code.slice(4)}\n`,
    );

    expect(status).toBe(200);
  });

  it('works once, even for calls sent together', async () => {
    const { email, code } = await anOwnerWithCode();

    const replies = await confirmAtOnce(3, email, code);

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400, 400]);
  });

  it('refuses a code after 15 minutes', async () => {
    const { email, code } = await anOwnerWithCode();

    await server.query(
      "update reset_codes set expires_at = expires_at - interval '15 minutes'",
    );

    expect((await confirm(email, code)).body.code).toBe('invalid_reset_code');
  });

  it('refuses the code of another account', async () => {
    const { email } = await anOwnerWithCode();
    const { code } = await anOwnerWithCode();

    expect((await confirm(email, code)).status).toBe(400);
  });

  it('forgives four wrong tries', async () => {
    const { email, code } = await anOwnerWithCode();

    await confirmAtOnce(4, email, '1');

    expect((await confirm(email, code)).status).toBe(200);
  });

  it('voids the code after five wrong tries, even sent together', async () => {
    const { email, code } = await anOwnerWithCode();

    await confirmAtOnce(5, email, '1');

    expect((await confirm(email, code)).status).toBe(400);
  });

  it('answers an unknown address as it does a wrong code', async () => {
    const { email } = await anOwnerWithCode();

    expect(await confirm('nobody@example.com', '1')).toEqual(
      await confirm(email, '1'),
    );
  });

  it('keeps the code when the new password is refused', async () => {
    const { email, code } = await anOwnerWithCode();

    await confirm(email, code, 'short');

    expect((await confirm(email, code)).status).toBe(200);
  });
});
