import type { Mail, Mailer } from '../../../server/src/shared/mail/Mailer';

export function resetCodeIn(mail: { text: string }) {
  return /\d{8}/.exec(mail.text)?.[0] as string;
}

/** Keeps the mail that the server sends. */
export class Outbox implements Mailer {
  readonly mails: Mail[] = [];
  readonly refused: Mail[] = [];
  isDown = false;

  async send(mail: Mail) {
    if (this.isDown) {
      this.refused.push(mail);
      throw new Error('The mail server is down.');
    }
    this.mails.push(mail);
  }

  /** What was sent to this address, or on its behalf. */
  about(email: string) {
    return this.mails.filter(mail => [mail.to, mail.replyTo].includes(email));
  }

  reset() {
    Object.assign(this, new Outbox());
  }
}
