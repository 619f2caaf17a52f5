import type { Session } from '@aplomb/core';
import type { RunningServer } from '../../server/src/app/startServer';
import { storeDemoCovers } from './demoCovers';
import { demoRecords } from './demoProjects';

export const TEST_LOGIN = {
  email: 'demo@example.com',
  password: 'aplomb-demo',
};

export async function addDemoProjects(
  server: RunningServer,
  token: string,
): Promise<void> {
  await server.api.inject({
    method: 'PUT',
    url: '/records',
    headers: { authorization: `Bearer ${token}` },
    body: { records: demoRecords(server.context.priceBook) },
  });
  await storeDemoCovers(server, token);
}

/** Makes the test login and its demo projects, on the first run only. */
export async function seedTestLogin(server: RunningServer): Promise<void> {
  const signUp = await server.api.inject({
    method: 'POST',
    url: '/auth/signup',
    body: { ...TEST_LOGIN, displayName: 'Demo account' },
  });
  if (signUp.statusCode === 200) {
    await addDemoProjects(server, signUp.json<Session>().token);
  }
}
