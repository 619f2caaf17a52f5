import {
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { fill, restart, setOnline, tap } from '../../../../test/support/app';
import { Caller, PASSWORD } from '../../../../test/support/Caller';
import {
  createProject,
  expectOnServer,
  findProject,
  launchWithProject,
} from './scene';

const WAITING = '1 change waiting to be sent';

async function createBarnOffline() {
  const scene = await launchWithProject();
  setOnline(scene.phone, false);
  await createProject('Barn');
  return scene;
}

async function signInElsewhere({ url, user }: Caller) {
  const credentials = { email: user.email, password: PASSWORD };
  const { body } = await new Caller(url).send(
    'POST',
    '/auth/signin',
    credentials,
  );
  return new Caller(url, body.token);
}

describe('a change made offline', () => {
  it('shows as waiting until it is sent', async () => {
    const { phone } = await createBarnOffline();
    expect(await screen.findByText(WAITING)).toBeVisible();

    setOnline(phone, true);

    await waitForElementToBeRemoved(() => screen.queryByText(WAITING));
  });

  it('outlives a restart, and is then sent', async () => {
    const { phone, account } = await createBarnOffline();

    restart(phone);
    await findProject('Barn');
    setOnline(phone, true);

    await expectOnServer(account, { name: 'Barn' });
  });

  it('outlives a 401, and is sent when the same user signs in', async () => {
    const { phone, account } = await createBarnOffline();
    await account.send('POST', '/auth/signout');
    setOnline(phone, true);
    await screen.findByText(/^Your session has ended/);

    await fill('Email', account.user.email);
    await fill('Password', PASSWORD);
    await tap('Sign in');

    await expectOnServer(await signInElsewhere(account), { name: 'Barn' });
  });
});
