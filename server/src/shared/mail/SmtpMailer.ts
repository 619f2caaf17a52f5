import { createTransport, type Transporter } from 'nodemailer';
import type { Mail, Mailer } from './Mailer';

/** Nodemailer would wait for minutes, and hold up the other jobs and a shutdown. */
const TIMEOUT_MS = 15_000;

export class SmtpMailer implements Mailer {
  private readonly transport: Transporter;

  constructor(url: string, from: string) {
    this.transport = createTransport(
      {
        url,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from, textEncoding: 'quoted-printable' },
    );
  }

  async send(mail: Mail): Promise<void> {
    await this.transport.sendMail(mail);
  }
}
