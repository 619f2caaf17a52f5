import { readFileSync } from 'node:fs';
import { liveRecords, type AnyRecord, type EstimateParts } from '@aplomb/core';
import { screen, waitFor } from '@testing-library/react-native';
import {
  anAccount,
  choose,
  launchSignedIn,
  tap,
  type TestPhone,
} from '../../../../test/support/app';
import { aPackage, aProject, aZone } from '../../../../test/support/builders';
import type { Caller } from '../../../../test/support/Caller';

export const PLAN = {
  name: 'flat.pdf',
  bytes: readFileSync('dev/samples/plan.pdf'),
};

const project = aProject({ name: 'Flat' });
export const projectId = project.id;

export const bathroom = aZone({ projectId, roomType: 'bathroom', areaM2: 6 });
export const hall = aZone({
  projectId,
  name: 'Hall',
  roomType: 'hall',
  order: 1,
});
export const tiling = aPackage({
  projectId,
  zoneId: bathroom.id,
  trade: 'tiling',
});
export const painting = aPackage({
  projectId,
  zoneId: bathroom.id,
  name: 'Painting',
  order: 1,
});
export const DESCRIBED = { state: 'described', description: 'As agreed.' };

export async function openPlans(records: unknown[] = [], step?: string) {
  const account = await anAccount([project, ...records]);
  const phone = await launchSignedIn(account);
  await tap('Flat');
  await tap('Plans');
  if (step) {
    await choose(step);
  }
  return { account, phone };
}

export async function readSamplePlan(phone: TestPhone) {
  phone.documents.willPick(PLAN);
  await tap('Add files');
  await tap('Read the plans');
  await screen.findByText('Approve');
}

/** Waits until the server's copy of the project passes the check. */
export function eventually(
  account: Caller,
  check: (parts: EstimateParts) => void,
) {
  return waitFor(async () => {
    const records = (await account.pullAll()) as AnyRecord[];
    check({
      zones: liveRecords(records, 'zone'),
      packages: liveRecords(records, 'workPackage'),
      lines: liveRecords(records, 'lineItem'),
    });
  });
}
