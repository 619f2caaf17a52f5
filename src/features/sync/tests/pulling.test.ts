import { screen } from '@testing-library/react-native';
import {
  anAccount,
  launch,
  launchSignedIn,
  quit,
  restart,
  setOnline,
  tap,
  TestPhone,
} from '../../../../test/support/app';
import { anAccountWithProject, findProject, launchWithProject } from './scene';

describe('a second device', () => {
  it('shows the projects with their totals', async () => {
    const { account } = await anAccountWithProject();

    await launchSignedIn(account);

    expect(await screen.findByText('€110.00')).toBeVisible();
  });

  it('does not say that there are no projects before it has pulled', async () => {
    const { account } = await anAccountWithProject();
    const phone = new TestPhone();
    phone.network.setOnline(false);

    await launchSignedIn(account, phone);

    expect(await screen.findByText(/^You are offline/)).toBeVisible();
    expect(screen.queryByText('No projects yet')).toBeNull();
  });

  it('remembers offline that the account is empty', async () => {
    const phone = await launchSignedIn(await anAccount());
    await screen.findByText('No projects yet');
    setOnline(phone, false);

    restart(phone);

    expect(await screen.findByText('No projects yet')).toBeVisible();
  });
});

describe('a pull that cannot be stored', () => {
  it('is shown, and goes through on Retry once there is room', async () => {
    const { account, phone, renameElsewhere } = await launchWithProject();
    const disk = phone.openStorage(`aplomb-${account.user.id}`);
    quit();
    await renameElsewhere('Loft');
    disk.isFull = true;
    launch(phone);
    await screen.findByText(/^Could not save on this phone/);

    disk.isFull = false;
    await tap('Retry');

    expect(await findProject('Loft')).toBeVisible();
  });
});
