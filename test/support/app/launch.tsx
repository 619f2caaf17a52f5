import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { Caller } from '../Caller';
import { TestPhone } from './TestPhone';

/** A new account on the test server, holding these records. */
export async function anAccount(records: unknown[] = [], profile = {}) {
  const account = await Caller.signUp(
    process.env.TEST_API_URL as string,
    profile,
  );
  await account.push(...records);
  return account;
}

export function launch(phone = new TestPhone()) {
  render(<App device={phone} />);
  return phone;
}

export async function launchSignedIn(
  { token, user }: Caller,
  phone = new TestPhone(),
) {
  await phone
    .openStorage('aplomb')
    .setMany({ session: JSON.stringify({ session: { token, user } }) });
  return launch(phone);
}

export function quit() {
  screen.unmount();
}

export function restart(phone: TestPhone) {
  quit();
  launch(phone);
}
