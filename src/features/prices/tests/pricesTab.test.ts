import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  anAccount,
  choose,
  fill,
  inFront,
  launchSignedIn,
  quit,
  restart,
  setOnline,
  tap,
  TestPhone,
} from '../../../../test/support/app';
import type { Caller } from '../../../../test/support/Caller';

async function showPrices() {
  fireEvent.press(await screen.findByLabelText('Prices'));
}

async function launchOnPrices(account?: Caller, phone = new TestPhone()) {
  await launchSignedIn(account ?? (await anAccount()), phone);
  await showPrices();
  return phone;
}

async function openWallTiles() {
  await fill('Search the price book', 'faience');
  await tap('Wall tiles');
}

async function setMyPrice(price: string) {
  await tap('Set my price');
  await fill('Standard price', price);
  await tap('Save');
  await screen.findByText('Change my price');
}

it("lists a trade's services", async () => {
  await launchOnPrices();

  await tap('Site set-up');

  expect(await screen.findByText('Final clean')).toBeVisible();
});

it("shows a service's brand at each level", async () => {
  await launchOnPrices();

  await openWallTiles();

  expect(inFront().getAllByText(/or equivalent$/)).toHaveLength(3);
});

it('says when no service matches', async () => {
  await launchOnPrices();

  await fill('Search the price book', 'qqqq');

  expect(await screen.findByText('No service found')).toBeVisible();
});

it('opens the book offline after a restart', async () => {
  const phone = await launchOnPrices();
  await screen.findByText('Roof');
  setOnline(phone, false);

  restart(phone);
  await showPrices();

  expect(await screen.findByText('Roof')).toBeVisible();
});

it('fetches a missing book as soon as the phone is back online', async () => {
  const phone = new TestPhone();
  phone.network.setOnline(false);
  await launchOnPrices(await anAccount(), phone);
  await screen.findByText('You are offline. Reconnect and try again.');

  setOnline(phone, true);

  expect(await screen.findByText('Roof')).toBeVisible();
});

describe('my price', () => {
  it('is alone in the list of my prices', async () => {
    await launchOnPrices();
    await openWallTiles();
    await setMyPrice('72,5');
    await tap('Close');
    await tap('Clear');

    await choose('My prices');

    expect(await screen.findByRole('button', { name: /€/ })).toHaveTextContent(
      /Wall tiles.*€72\.50/,
    );
  });

  it('cannot be saved empty', async () => {
    await launchOnPrices();
    await openWallTiles();
    await tap('Set my price');

    await tap('Save');

    expect(await screen.findByText('Fill this in.')).toBeVisible();
  });

  it('can be changed at one level', async () => {
    await launchOnPrices();
    await openWallTiles();
    await setMyPrice('70');
    await tap('Change my price');
    await fill('Premium price', '111');

    await tap('Save');

    expect(await screen.findByText('€111.00')).toBeVisible();
    expect(inFront().getAllByText('€70.00')).toHaveLength(2);
  });

  it('gives way to the book once it is removed', async () => {
    await launchOnPrices();
    await openWallTiles();
    await setMyPrice('71');

    await tap('Remove my price');

    expect(await screen.findByText('Set my price')).toBeVisible();
    expect(screen.queryByText('€71.00')).not.toBeOnTheScreen();
  });

  it('is one record when two phones each save it', async () => {
    const account = await anAccount();
    const expectOnServer = (unitPriceMid: number) =>
      waitFor(async () =>
        expect(await account.pullAll()).toMatchObject([{ unitPriceMid }]),
      );
    const offlinePhone = await launchOnPrices(account);
    await screen.findByText('Roof');
    setOnline(offlinePhone, false);
    quit();
    await launchOnPrices(account);
    await openWallTiles();
    await setMyPrice('70');
    await expectOnServer(70);
    quit();

    await launchOnPrices(account, offlinePhone);
    await openWallTiles();
    await setMyPrice('75');
    setOnline(offlinePhone, true);

    await expectOnServer(75);
  });
});
