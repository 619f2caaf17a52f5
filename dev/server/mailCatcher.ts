import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  recipients: string[];
  headers: string;
  text: string;
}

interface MailCatcher {
  url: string;
  stop(): Promise<void>;
}

function decodeQuotedPrintable(body: string): string {
  return decodeURIComponent(
    body.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'),
  );
}

function readMessage(message: string): Omit<CaughtMail, 'recipients'> {
  const headersEnd = message.indexOf('\r\n\r\n');
  const headers = message.slice(0, headersEnd);
  const body = message.slice(headersEnd);
  const isEncoded = /^Content-Transfer-Encoding: quoted-p/m.test(headers);
  return {
    headers,
    text: (isEncoded ? decodeQuotedPrintable(body) : body).trim(),
  };
}

/** An SMTP server on this machine, which delivers nothing. */
export async function startMailCatcher(
  onMail: (mail: CaughtMail) => void,
): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      text(stream)
        .then(message => onMail({ recipients, ...readMessage(message) }))
        .then(() => done(), done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
