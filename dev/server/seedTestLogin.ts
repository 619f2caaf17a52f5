import type { Session } from '@aplomb/core';
import type { RunningServer } from '../../server/src/app/startServer';
import { demoRecords } from './demoProjects';

export const TEST_LOGIN = {
  email: 'demo@example.com',
  password: 'aplomb-demo',
};

/** Makes the test login and its demo projects, on the first run only. */
export async function seedTestLogin({
  api,
  context,
}: RunningServer): Promise<void> {
  const signUp = await api.inject({
    method: 'POST',
    url: '/auth/signup',
    body: { ...TEST_LOGIN, displayName: 'Demo account' },
  });
  if (signUp.statusCode !== 200) {
    return;
  }
  const headers = { authorization: `Bearer ${signUp.json<Session>().token}` };
  await api.inject({
    method: 'PUT',
    url: '/records',
    headers,
    body: { records: demoRecords(context.priceBook) },
  });
}
