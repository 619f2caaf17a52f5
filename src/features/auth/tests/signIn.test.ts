import { screen, waitFor } from '@testing-library/react-native';
import {
  anAccount,
  choose,
  fill,
  launch,
  launchSignedIn,
  restart,
  setOnline,
  tap,
} from '../../../../test/support/app';
import {
  findSignIn,
  onAnotherDevice,
  renameProject,
  signInAs,
} from '../../../../test/support/app/accountActions';
import { aProject } from '../../../../test/support/builders';
import { PASSWORD } from '../../../../test/support/Caller';

async function signUp(email: string, password = PASSWORD) {
  await tap('Create an account');
  await fill('Your name', 'Test user');
  await fill('Email', email);
  await fill('Password', password);
  await choose('Professional');
  await tap('Sign up');
}

describe('Create an account', () => {
  it('leads to Projects', async () => {
    launch();

    await signUp(`${crypto.randomUUID()}@example.com`);

    expect(await screen.findByText('No projects yet')).toBeVisible();
  });

  it('says what is wrong beside each field', async () => {
    launch();

    await signUp('name', 'short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
    expect(screen.getByText(/^Enter an address such as/)).toBeVisible();
  });

  it('says that an email is taken', async () => {
    const { user } = await anAccount();
    launch();

    await signUp(user.email);

    expect(await screen.findByText(/already exists/)).toBeVisible();
  });
});

describe('Sign in', () => {
  it('lasts through a restart', async () => {
    const phone = launch();
    await signInAs(await anAccount([aProject({ name: 'Barn' })]));
    await screen.findByText('Barn');

    restart(phone);

    expect(await screen.findByText('Barn')).toBeVisible();
  });

  it('says that a password is wrong, and keeps the email', async () => {
    const account = await anAccount();
    launch();

    await signInAs(account, 'another password');

    expect(
      await screen.findByText('The email or password is wrong.'),
    ).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      account.user.email,
    );
  });
});

describe('a 401', () => {
  it('returns to Sign in and clears the token', async () => {
    const account = await anAccount();
    await account.send('POST', '/auth/signout');

    const phone = await launchSignedIn(account);

    expect(await screen.findByText(/^Your session has ended/)).toBeVisible();
    expect(phone.openStorage('aplomb').values.get('session')).not.toContain(
      account.token,
    );
  });

  async function loseSessionWithUnsentEdit() {
    const account = await anAccount([aProject({ name: 'Barn' })]);
    const phone = await launchSignedIn(account);
    await screen.findByText('Barn');
    setOnline(phone, false);
    await renameProject('Barn', 'Loft');
    await account.send('POST', '/auth/signout');
    setOnline(phone, true);
    await findSignIn();
    return account;
  }

  it('keeps unsent edits for the same user’s return', async () => {
    const account = await loseSessionWithUnsentEdit();

    await signInAs(account);

    const otherDevice = await onAnotherDevice(account);
    await waitFor(async () =>
      expect(await otherDevice.pullAll()).toMatchObject([{ name: 'Loft' }]),
    );
  });

  it('shows another account nothing of them', async () => {
    await loseSessionWithUnsentEdit();
    const other = await anAccount();

    await signInAs(other);

    expect(await screen.findByText('No projects yet')).toBeVisible();
    expect(await other.pullAll()).toEqual([]);
  });
});
