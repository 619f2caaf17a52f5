import { PDF_MIME_TYPE } from '@aplomb/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  anAccount,
  choose,
  inFront,
  launchSignedIn,
  openEstimate,
  setOnline,
  tap,
  type TestPhone,
} from '../../../../test/support/app';
import { aLine, aProject } from '../../../../test/support/builders';
import { textOfSharedFile } from '../../../../test/support/exports/textOfSharedFile';

const LINES = [
  aLine({ label: 'Wall tiles', trade: 'tiling' }),
  aLine({ label: 'Shower mixer', trade: 'plumbing' }),
];

async function openFlat(lines = LINES) {
  const project = aProject({ name: 'Flat' });
  const account = await anAccount([
    project,
    ...lines.map(line => ({ ...line, projectId: project.id })),
  ]);
  const phone = await launchSignedIn(account);
  await openEstimate('Flat');
  return { account, phone };
}

async function sharedText({ shareSheet }: TestPhone) {
  await waitFor(() => expect(shareSheet.shared).toHaveLength(1));
  return shareSheet.shared.map(textOfSharedFile).join();
}

describe('Share', () => {
  it('sends one PDF, even for a double tap', async () => {
    const { phone } = await openFlat();
    const share = screen.getByRole('button', { name: 'Share' });

    fireEvent.press(share);
    fireEvent.press(share);
    await sharedText(phone);
    await screen.findByRole('button', { name: 'Share', busy: false });

    expect(phone.shareSheet.shared).toMatchObject([
      { mimeType: PDF_MIME_TYPE },
    ]);
  });

  it('includes an edit that was just made', async () => {
    const { phone } = await openFlat();
    await tap('Wall tiles');
    await choose('Premium');
    await tap('Save');

    await tap('Share');

    expect(await sharedText(phone)).toContain('Total excl. VAT €275.00');
  });

  it('marks the project ready', async () => {
    const { account } = await openFlat();

    await tap('Share');

    await waitFor(async () =>
      expect(await account.pullAll()).toContainEqual(
        expect.objectContaining({ status: 'ready' }),
      ),
    );
  });
});

describe('the Export sheet', () => {
  it('shows progress until the file is shared', async () => {
    const { phone } = await openFlat();
    await tap('Export');

    await tap('Excel');

    await screen.findByRole('progressbar');
    await waitFor(() =>
      expect(screen.queryAllByRole('progressbar').length).toBe(0),
    );
    expect(phone.shareSheet.shared).toHaveLength(1);
  });

  it('retries the same file after a failure', async () => {
    const { phone } = await openFlat();
    jest
      .spyOn(phone.shareSheet, 'open')
      .mockRejectedValueOnce(new Error('No space left'));
    await tap('Export');
    await tap('Excel');

    await tap('Retry');

    expect(await sharedText(phone)).toContain('Total excl. VAT 220');
  });
});

describe('offline', () => {
  it('disables Export and Share', async () => {
    const { phone } = await openFlat();

    setOnline(phone, false);

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('says why an open sheet is disabled', async () => {
    const { phone } = await openFlat();
    await tap('Export');

    setOnline(phone, false);

    expect(inFront().getByRole('alert')).toHaveTextContent(
      /Reconnect to export/,
    );
  });
});

describe('the bid sheet', () => {
  it('is shared for the chosen trades', async () => {
    const { phone } = await openFlat();
    await tap('Export');
    await tap('Bid sheet');
    await choose('Excel');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Plumbing' }));

    await tap('Share 1 line');

    const text = await sharedText(phone);
    expect(text).toMatch(/Bid sheet.*Shower mixer/);
    expect(text).not.toContain('Wall tiles');
  });

  it('says what to do first when there is no work', async () => {
    await openFlat([]);
    await tap('Export');

    await tap('Bid sheet');

    expect(await screen.findByText('No work to send yet')).toBeOnTheScreen();
  });
});
