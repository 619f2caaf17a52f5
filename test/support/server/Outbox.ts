import type { Mail, Mailer } from '../../../server/src/shared/mail/Mailer';

/** Keeps the mail that the server sends. */
export class Outbox implements Mailer {
  readonly mails: Mail[] = [];
  isDown = false;

  async send(mail: Mail) {
    if (this.isDown) {
      throw new Error('The mail server is down.');
    }
    this.mails.push(mail);
  }

  /** What was sent to this address, or on its behalf. */
  about(email: string) {
    return this.mails.filter(mail => [mail.to, mail.replyTo].includes(email));
  }
}
