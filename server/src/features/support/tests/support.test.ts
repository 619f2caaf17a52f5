import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it } from 'vitest';
import type { Caller } from '../../../../../test/support/Caller';
import { eventually } from '../../../../../test/support/server/eventually';
import { setUpServer } from '../../../../../test/support/server/setUpServer';

const TICKET = { subject: 'Export', message: 'Where is the Excel file?' };
const server = setUpServer({ log: { level: 'silent' } });

function ticketsOf({ user }: Caller) {
  return server.query(
    'select subject, message from support_tickets where user_id = $1',
    user.id,
  );
}

async function mailFrom({ user }: Caller) {
  await eventually(async () =>
    expect(await server.query('select from graphile_worker.jobs')).toEqual([]),
  );
  return server.outbox.about(user.email);
}

describe('a support ticket', () => {
  it('is refused if its account is deleted while it is on its way', async () => {
    const owner = await server.signUp();
    const call = request(`${server.running.url}/support`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${owner.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    const answered = once(call, 'response');
    await once(call, 'continue');

    await owner.send('DELETE', '/account');
    call.end(JSON.stringify(TICKET));

    expect(await answered).toMatchObject([{ statusCode: 401 }]);
  });

  it('is stored', async () => {
    const owner = await server.signUp();

    await owner.send('POST', '/support', TICKET);

    expect(await ticketsOf(owner)).toEqual([TICKET]);
  });

  it('is mailed to support, who can reply to the user', async () => {
    const owner = await server.signUp();

    await owner.send('POST', '/support', TICKET);

    expect(await mailFrom(owner)).toEqual([
      {
        to: 'support@example.com',
        replyTo: owner.user.email,
        subject: '[Aplomb] Export',
        text: expect.stringContaining(TICKET.message),
      },
    ]);
  });

  it('is mailed once when its call is repeated', async () => {
    const owner = await server.signUp();
    const ticket = { ...TICKET, id: randomUUID() };

    await Promise.all([
      owner.send('POST', '/support', ticket),
      owner.send('POST', '/support', ticket),
    ]);

    expect(await mailFrom(owner)).toHaveLength(1);
  });

  it('is not lost to another user’s ticket with the same id', async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];
    const ticket = { ...TICKET, id: randomUUID() };

    await first.send('POST', '/support', ticket);
    await second.send('POST', '/support', ticket);

    expect(await ticketsOf(second)).toEqual([TICKET]);
  });

  it('is mailed when the mail server comes back', async () => {
    const owner = await server.signUp();
    server.outbox.isDown = true;
    await owner.send('POST', '/support', TICKET);
    await eventually(() => expect(server.outbox.refused).not.toEqual([]));

    server.outbox.isDown = false;

    expect(await mailFrom(owner)).toHaveLength(1);
  });

  it('survives a pasted NUL and half an emoji', async () => {
    const owner = await server.signUp();

    await owner.send('POST', '/support', {
      subject: 'A\0B',
      message: 'C\ud83d',
    });

    expect(await ticketsOf(owner)).toEqual([
      { subject: 'AB', message: 'C\ufffd' },
    ]);
  });

  it('needs a message', async () => {
    const owner = await server.signUp();

    const { status } = await owner.send('POST', '/support', {
      ...TICKET,
      message: ' ',
    });

    expect(status).toBe(400);
  });
});
