import { LIMITS, nextStamp } from '@aplomb/core';
import { screen, waitFor } from '@testing-library/react-native';
import {
  anAccount,
  inFront,
  launchSignedIn,
  tap,
  TestPhone,
} from '../../../../test/support/app';
import { aLine, aProject } from '../../../../test/support/builders';
import { fillProject } from '../../../../test/sync/fillProject';
import { remoteOf } from '../../../../test/sync/remoteOf';
import { SyncPhone } from '../../../../test/sync/SyncPhone';
import { expectOnServer, findProject } from './scene';

/** A line was added offline to a project that another phone has filled. */
async function reviewOneLineTooMany() {
  const project = aProject({ name: 'Hotel' });
  const account = await anAccount([project]);
  const [line] = await fillProject(account, project.id, LIMITS.linesPerProject);
  const phone = new TestPhone();
  const disk = phone.openStorage(`aplomb-${account.user.id}`);
  const earlier = new SyncPhone(remoteOf(account), disk);
  await earlier.add(aLine({ projectId: project.id, label: 'Skirting' }));
  await earlier.sync();

  await launchSignedIn(account, phone);
  await screen.findByText('The server refused 1 change.');
  await tap('Review');
  await inFront().findByText('Skirting');
  return { account, line };
}

function expectNothingRefused() {
  return waitFor(() =>
    expect(screen.queryAllByText(/refused/i).length).toBe(0),
  );
}

describe('a change that the server refused', () => {
  it('is listed with its project and its reason', async () => {
    await reviewOneLineTooMany();

    expect(screen.getByText('Line · Hotel')).toBeVisible();
    expect(screen.getByText(/already has 5,000 lines/)).toBeVisible();
  });

  it('is sent on Retry once there is room', async () => {
    const { account, line } = await reviewOneLineTooMany();
    const stamp = nextStamp(Date.now());
    await account.push({ ...line, updatedAt: stamp, deletedAt: stamp });

    await tap('Retry');

    await expectNothingRefused();
    await expectOnServer(account, { label: 'Skirting' });
  });

  it('says so when Retry is refused too', async () => {
    await reviewOneLineTooMany();

    await tap('Retry');

    expect(await screen.findByText('Refused again.')).toBeVisible();
  });

  it('leaves the total once it is discarded', async () => {
    await reviewOneLineTooMany();

    await tap('Discard my change');
    await tap('Discard');

    await expectNothingRefused();
    expect(await findProject('Hotel')).toHaveTextContent(/€550,000\.00/);
  });

  it('stays if the user thinks better of discarding it', async () => {
    await reviewOneLineTooMany();

    await tap('Discard my change');
    await tap('Keep');
    await tap('Close');

    expect(await findProject('Hotel')).toHaveTextContent(/€550,110\.00/);
  });
});
