import { chunk, LIMITS } from '@aplomb/core';
import { screen } from '@testing-library/react-native';
import {
  anAccount,
  fill,
  launchSignedIn,
  openEstimate,
  tap,
} from '../../../../test/support/app';
import { aLine, aProject } from '../../../../test/support/builders';
import { subtotalOf } from './openEstimateWith';

it('refuses a line past the limit, and names the limit', async () => {
  const project = aProject({ name: 'Tower' });
  const account = await anAccount([project]);
  const lines = Array.from({ length: LIMITS.linesPerProject }, () =>
    aLine({ projectId: project.id }),
  );
  for (const batch of chunk(lines, LIMITS.recordsPerCall)) {
    await account.push(...batch);
  }
  await launchSignedIn(account);
  await openEstimate('Tower');
  await subtotalOf('500,000.00');
  await tap('Add to the estimate');
  await tap('Blank line');
  await fill('Label', 'One more');
  await fill('Standard price', '1');

  await tap('Save');

  expect(
    await screen.findByText('A project holds at most 5,000 lines.'),
  ).toBeVisible();
});
