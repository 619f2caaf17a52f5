import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  restart,
  setOnline,
  tap,
  type TestPhone,
} from '../../../../test/support/app';
import {
  findSlider,
  openVisualizeWithPhoto,
  requestRender,
} from '../../../../test/support/app/visualize';

let phone: TestPhone;

beforeEach(async () => {
  phone = await openVisualizeWithPhoto();
});

it('disables rendering offline', async () => {
  await screen.findByRole('button', { name: 'Render', disabled: false });

  setOnline(phone, false);

  expect(screen.getByRole('button', { name: 'Render' })).toBeDisabled();
});

it('shows why a render failed, with Retry', async () => {
  await requestRender('test timeout');

  expect(await screen.findByText('No answer after 60 seconds.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('keeps a version when the app is closed as it is asked for', async () => {
  await requestRender('calm');

  restart(phone);
  await tap('Flat');
  await tap('Visualize');

  expect(await screen.findByText('1 · calm')).toBeVisible();
});

describe('a finished version', () => {
  beforeEach(async () => {
    await requestRender('calm');
    await findSlider();
  });

  async function refineWith(aspect: string, choice: string) {
    await tap(aspect);
    await tap(choice);
    await screen.findByRole('button', {
      name: new RegExp(choice),
      selected: true,
    });
  }

  it('has a slider that a screen reader can move', async () => {
    fireEvent(await findSlider(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await findSlider()).toHaveAccessibilityValue({ now: 60 });
  });

  it('shows on the project once it is saved', async () => {
    await tap('Save');
    await tap('Back');

    expect(await screen.findByText('Saved renderings')).toBeVisible();
  });

  it('is shared as a picture', async () => {
    await tap('More for this version');
    await tap('Share');

    await waitFor(() =>
      expect(phone.shareSheet.shared).toMatchObject([
        { fileName: 'Living room v1.jpg', mimeType: 'image/jpeg' },
      ]),
    );
  });

  it("can be the project's cover", async () => {
    await tap('More for this version');
    await tap('Make it the project’s cover');

    expect(
      await screen.findByText('This is the project’s cover'),
    ).toBeVisible();
  });

  it('takes its files with it when it is deleted', async () => {
    await tap('More for this version');
    await tap('Delete version');
    await tap('Delete');

    await screen.findByRole('button', { name: 'Add a photo' });
    await waitFor(() => expect(phone.disk.kept).toHaveLength(0));
  });

  it('opens the assistant with the changes that still stand', async () => {
    await refineWith('Flooring', 'Wool carpet');
    await refineWith('Flooring', 'Oak flooring');

    await tap('Estimate this look');

    expect(
      await screen.findByText(
        'Living room: estimate these changes. - calm - Oak flooring',
      ),
    ).toBeVisible();
  });
});
