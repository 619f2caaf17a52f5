import { screen, waitFor } from '@testing-library/react-native';
import {
  choose,
  fill,
  inFront,
  restart,
  setOnline,
  tap,
} from '../../../../test/support/app';
import {
  mailAbout,
  renameProject,
} from '../../../../test/support/app/accountActions';
import { aPhoneOnBadLine, openProjects, openSettings } from './steps';

describe('Profile', () => {
  it('saves the name, role and company', async () => {
    const { account } = await openSettings();

    await tap(/^Profile/);
    await fill('Your name', 'New name');
    await fill('Company', 'Studio');
    await choose('Professional');
    await tap('Save');

    expect(await screen.findByText('New name · Studio')).toBeVisible();
    expect((await account.send('GET', '/account')).body).toMatchObject({
      displayName: 'New name',
      company: 'Studio',
      role: 'professional',
    });
  });

  it('keeps what another device changed while the form was open', async () => {
    const { account } = await openSettings();
    await tap(/^Profile/);
    await account.send('PATCH', '/account', { company: 'Studio' });

    await fill('Your name', 'New name');
    await tap('Save');

    expect(await screen.findByText('New name · Studio')).toBeVisible();
  });

  it('shows what another device changed', async () => {
    const { account } = await openProjects();
    await account.send('PATCH', '/account', { company: 'Studio' });

    await tap('Settings');

    expect(await screen.findByText('Test user · Studio')).toBeVisible();
  });
});

describe('preferences', () => {
  it('shows surfaces in the chosen units', async () => {
    await openSettings();

    await choose('Imperial');
    await tap('Projects');

    expect(await screen.findByText(/^538\.2\d*\s/)).toBeVisible();
  });

  it('does not move a surface that is saved untouched in imperial', async () => {
    const { account } = await openSettings();
    await choose('Imperial');
    await tap('Projects');

    await renameProject('Barn', 'Loft');

    await waitFor(async () =>
      expect(await account.pullAll()).toMatchObject([
        { name: 'Loft', surfaceM2: 50 },
      ]),
    );
  });

  it('changes the language at once', async () => {
    await openSettings();

    await tap(/^Language/);
    await choose('Français');

    expect(await screen.findByText('Se déconnecter')).toBeVisible();
  });

  it('keeps the appearance through a restart', async () => {
    const { phone } = await openSettings();
    await choose('Dark');
    await screen.findByRole('radio', { name: 'Dark', checked: true });

    restart(phone);
    await tap('Settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

it('shows the legal disclaimer', async () => {
  await openSettings();

  await tap('Legal disclaimer');

  expect(await screen.findByText(/not a contractor’s quote/)).toBeVisible();
});

describe('Support', () => {
  async function writeToSupport() {
    await tap('Support');
    await fill('Subject', 'Export');
    await fill('Message', 'Where is the Excel file?');
    await tap('Send');
  }

  async function loseFirstReply() {
    let replyCount = 0;
    const { account } = await openSettings(
      await aPhoneOnBadLine(path => path !== '/support' || ++replyCount > 1),
    );
    await writeToSupport();
    await screen.findByRole('button', { name: 'Retry' });
    return account;
  }

  it('sends the message and says so', async () => {
    const { account } = await openSettings();

    await writeToSupport();

    expect(await screen.findByText(/^Message sent/)).toBeVisible();
    expect(await mailAbout(account)).toMatchObject([
      { subject: '[Aplomb] Export' },
    ]);
  });

  it('stays filled and shows Retry on failure', async () => {
    const { phone } = await openSettings();
    setOnline(phone, false);

    await writeToSupport();

    expect(
      await inFront().findByRole('button', { name: 'Retry' }),
    ).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Where is the Excel file?',
    );
  });

  it('makes no second ticket on a Retry after a lost reply', async () => {
    const account = await loseFirstReply();

    await tap('Retry');
    await screen.findByText(/^Message sent/);

    expect(await mailAbout(account)).toHaveLength(1);
  });

  it('sends text that was edited after a lost reply', async () => {
    const account = await loseFirstReply();

    await fill('Message', 'And the PDF?');
    await tap('Retry');

    expect((await mailAbout(account, 2))[1].text).toContain('And the PDF?');
  });
});
