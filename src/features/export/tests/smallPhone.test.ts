import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  anAccount,
  launchSignedIn,
  openEstimate,
  tap,
} from '../../../../test/support/app';
import { aLine, aProject } from '../../../../test/support/builders';

async function openEstimateOnSmallPhone() {
  Dimensions.set({
    window: { width: 320, height: 568, fontScale: 1, scale: 2 },
  });
  const project = aProject({ surfaceM2: 10 });
  const account = await anAccount([project, aLine({ projectId: project.id })]);
  const phone = await launchSignedIn(account);
  await openEstimate(project.name);
  return phone;
}

it('keeps every total in the footer of a small phone', async () => {
  await openEstimateOnSmallPhone();

  expect(screen.getByLabelText('Subtotal, €100.00')).toBeVisible();
  expect(screen.getByLabelText('Contingency (10%), €10.00')).toBeVisible();
  expect(screen.getByLabelText('Total excl. VAT, €110.00')).toBeVisible();
  expect(screen.getByText('€11.00 / m²')).toBeVisible();
});

it('shares in one tap on a small phone', async () => {
  const phone = await openEstimateOnSmallPhone();

  await tap('Share');

  await waitFor(() => expect(phone.shareSheet.shared).toHaveLength(1));
});
