import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import {
  anAccount,
  fill,
  launchSignedIn,
  restart,
  setOnline,
  tap,
  type TestPhone,
} from '../../../../test/support/app';
import { aProject } from '../../../../test/support/builders';

const CERTIFICATE = {
  name: 'certificate.pdf',
  bytes: readFileSync('dev/samples/certificate.pdf'),
};
const DAMAGED = {
  name: 'damaged.pdf',
  bytes: CERTIFICATE.bytes.subarray(0, 600),
};
const findLabel = () => screen.findByLabelText(/^Energy label E,/);

let phone: TestPhone;

beforeEach(async () => {
  phone = await launchSignedIn(await anAccount([aProject({ name: 'House' })]));
  await openCertificate();
});

async function openCertificate() {
  await tap('House');
  await tap('Energy certificate');
}

async function pick(file: typeof CERTIFICATE) {
  phone.documents.willPick(file);
  await tap(/^Choose (a|another) PDF$/);
}

it('names the cause when a PDF cannot be read, and offers Retry', async () => {
  await pick(DAMAGED);

  expect(
    await screen.findByText('Could not read this certificate'),
  ).toBeVisible();
  expect(screen.getByText(/^This file is damaged/)).toBeVisible();
  expect(
    await screen.findByRole('button', { name: 'Retry', disabled: false }),
  ).toBeVisible();
});

it('disables importing offline', () => {
  setOnline(phone, false);

  return expect(
    screen.findByRole('button', { name: 'Choose a PDF' }),
  ).resolves.toBeDisabled();
});

it('finishes a reading that a restart interrupted', async () => {
  await pick(CERTIFICATE);
  await screen.findByText(/^certificate\.pdf/);

  restart(phone);
  await openCertificate();

  expect(await findLabel()).toBeVisible();
});

it('keeps the certificate that was read when its replacement fails', async () => {
  await pick(CERTIFICATE);
  await findLabel();
  await pick(DAMAGED);
  await screen.findByText('Could not read this certificate');

  await tap('Remove this file');

  expect(await findLabel()).toBeVisible();
});

it('rewrites the summary with a corrected figure', async () => {
  await pick(CERTIFICATE);

  await tap('Correct a figure');
  await fill('kWh/m² a year', '301');
  await tap('Save');

  expect(await screen.findByText(/It uses 301 kWh/)).toBeVisible();
});

it('seeds the chat once, however often improvements are asked for', async () => {
  await pick(CERTIFICATE);
  await tap('Estimate improvements');
  await screen.findByRole('button', { name: 'Reject' });
  await tap('Back');

  await tap('Estimate improvements');

  await screen.findByRole('button', { name: 'Reject' });
  expect(screen.getAllByText(/its certificate recommends/)).toHaveLength(1);
});
