import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { launch, quit, setOnline } from '../../../../test/support/app';
import {
  createProject,
  expectOnServer,
  findProject,
  launchWithProject,
} from './scene';

function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('active')));
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('the app syncs', () => {
  it('after an edit', async () => {
    const { account } = await launchWithProject();

    await createProject('Barn');

    await expectOnServer(account, { name: 'Barn' });
  });

  it('on launch', async () => {
    const { phone, renameElsewhere } = await launchWithProject();
    quit();
    await renameElsewhere('Loft');

    launch(phone);

    expect(await findProject('Loft')).toBeVisible();
  });

  it('on return to the foreground', async () => {
    const { renameElsewhere } = await launchWithProject();
    await renameElsewhere('Loft');

    returnToForeground();

    expect(await findProject('Loft')).toBeVisible();
  });

  it('on reconnecting', async () => {
    const { phone, renameElsewhere } = await launchWithProject();
    setOnline(phone, false);
    await renameElsewhere('Loft');

    setOnline(phone, true);

    expect(await findProject('Loft')).toBeVisible();
  });

  it('on pull to refresh', async () => {
    const { renameElsewhere } = await launchWithProject();
    await renameElsewhere('Loft');

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await findProject('Loft')).toBeVisible();
  });
});
