import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { screen } from '@testing-library/react-native';
import {
  anAccount,
  launchSignedIn,
  tap,
  TestPhone,
} from '../../../../test/support/app';
import { aProject } from '../../../../test/support/builders';
import type { Caller } from '../../../../test/support/Caller';

/** Signs in to an account with one project, Barn. */
export async function openProjects(phone = new TestPhone()) {
  const account = await anAccount([aProject({ name: 'Barn', surfaceM2: 50 })]);
  await launchSignedIn(account, phone);
  await screen.findByText('Barn');
  return { account, phone };
}

export async function openSettings(phone?: TestPhone) {
  const opened = await openProjects(phone);
  await tap('Settings');
  return opened;
}

/** The keys and files that the phone holds for the account. */
export function tracesOf({ user }: Caller, phone: TestPhone) {
  return [
    ...phone.openStorage(`aplomb-${user.id}`).values.keys(),
    ...phone.disk.kept,
  ];
}

/** A phone whose calls all reach the server, but whose replies the test can delay or lose. */
export async function aPhoneOnBadLine(
  shouldDeliver: (path: string) => boolean | Promise<boolean>,
) {
  const phone = new TestPhone();
  const serverUrl = phone.apiUrl;
  const line = createServer((call, answer) => {
    const { method, headers, url = '' } = call;
    call.pipe(
      request(serverUrl + url, { method, headers }, async reply => {
        if (await shouldDeliver(url)) {
          reply.pipe(
            answer.writeHead(reply.statusCode ?? 502, {
              ...reply.headers,
              connection: 'close',
            }),
          );
        } else {
          reply.resume();
          answer.destroy();
        }
      }),
    );
  });
  await once(line.listen(0, '127.0.0.1').unref(), 'listening');
  phone.apiUrl = `http://127.0.0.1:${(line.address() as AddressInfo).port}`;
  return phone;
}
