import { screen, waitFor } from '@testing-library/react-native';
import { Caller, PASSWORD } from '../Caller';
import { fill, tap } from './actions';

export async function signInAs({ user }: Caller, password = PASSWORD) {
  await fill('Email', user.email);
  await fill('Password', password);
  await tap('Sign in');
}

export async function onAnotherDevice({ url, user }: Caller) {
  const login = { email: user.email, password: PASSWORD };
  const { body } = await new Caller(url).send('POST', '/auth/signin', login);
  return new Caller(url, body.token, user);
}

export function findSignIn() {
  return screen.findByRole('button', { name: 'Sign in' });
}

/** Starts and ends on the list of projects. */
export async function renameProject(name: string, newName: string) {
  await tap(name);
  await tap('Project actions');
  await tap('Edit project');
  await fill('Name', newName);
  await tap('Save');
  await tap('Back');
  await screen.findByRole('button', { name: newName });
}

/** Waits until the test server has sent this much mail to the user, or on their behalf. */
export function mailAbout({ user }: Caller, count = 1) {
  return waitFor(async () => {
    const response = await fetch(`${process.env.TEST_MAIL_URL}/${user.email}`);
    const mails: { subject: string; text: string }[] = await response.json();
    expect(mails).toHaveLength(count);
    return mails;
  });
}
