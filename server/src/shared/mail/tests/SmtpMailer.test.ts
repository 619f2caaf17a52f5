import { describe, expect, it, onTestFinished } from 'vitest';
import {
  startMailCatcher,
  type CaughtMail,
} from '../../../../../dev/server/mailCatcher';
import type { Mail } from '../Mailer';
import { SmtpMailer } from '../SmtpMailer';

async function deliver(fields: Partial<Mail>) {
  const caught: CaughtMail[] = [];
  const catcher = await startMailCatcher(mail => caught.push(mail));
  onTestFinished(catcher.stop);
  await new SmtpMailer(catcher.url, 'Aplomb <aplomb@example.com>').send({
    to: 'owner@example.com',
    subject: 'Subject',
    text: 'Text',
    ...fields,
  });
  return caught[0];
}

describe('SmtpMailer', () => {
  it('sends from the address that it was given', async () => {
    expect((await deliver({})).headers).toContain(
      'From: Aplomb <aplomb@example.com>',
    );
  });

  it('keeps accents and symbols', async () => {
    const text = 'Réfection : 12 m² = 100 % à 45 €';

    expect(await deliver({ text })).toMatchObject({ text });
  });

  it('keeps a subject with a line break from adding a header', async () => {
    const mail = await deliver({ subject: 'Hello\r\nCc: other@example.com' });

    expect(mail.headers).not.toMatch(/^Cc:/m);
  });
});
