import { screen } from '@testing-library/react-native';
import {
  anAccount,
  fill,
  launch,
  tap,
  TestPhone,
} from '../../../../test/support/app';
import { mailAbout } from '../../../../test/support/app/accountActions';
import { resetCodeIn } from '../../../../test/support/server/Outbox';

async function askForCode() {
  const account = await anAccount();
  launch();
  await fill('Email', account.user.email);
  await tap('Forgot password?');
  await tap('Send the code');
  const [mail] = await mailAbout(account);
  return { account, code: resetCodeIn(mail) };
}

async function changePassword(code: string) {
  await fill('Code', code);
  await fill('New password', 'a brand new password');
  await tap('Change password');
}

describe('Reset your password', () => {
  it('signs in with the mailed code and a new password', async () => {
    const { code } = await askForCode();

    await changePassword(code);

    expect(await screen.findByText('No projects yet')).toBeVisible();
  });

  it('says that a code is wrong', async () => {
    await askForCode();

    await changePassword('1234');

    expect(await screen.findByText(/^This code is wrong/)).toBeVisible();
  });

  it('sends a new code when asked', async () => {
    const { account } = await askForCode();

    await tap('Send a new code');
    await screen.findByText(/^A new code is on its way/);
    const [, mail] = await mailAbout(account, 2);
    await changePassword(resetCodeIn(mail));

    expect(await screen.findByText('No projects yet')).toBeVisible();
  });

  it('has the mail written in the phone’s language', async () => {
    const account = await anAccount();
    launch(Object.assign(new TestPhone(), { locale: 'fr-FR' }));

    await fill('E-mail', account.user.email);
    await tap(/^Mot de passe oublié/);
    await tap('Envoyer le code');

    expect(await mailAbout(account)).toMatchObject([
      { subject: 'Réinitialisez votre mot de passe Aplomb' },
    ]);
  });
});
