import {
  liveRecords,
  type AnyRecord,
  type Project,
  type RecordType,
} from '@aplomb/core';
import { screen } from '@testing-library/react-native';
import {
  anAccount,
  launchSignedIn,
  openEstimate,
  setOnline,
  TestPhone,
} from '../../../../test/support/app';
import { aProject } from '../../../../test/support/builders';

interface Setting {
  project?: Partial<Project>;
  unitSystem?: string;
}

/** Opens the Estimate of a new project that holds these records. */
export async function openEstimateWith(
  children: AnyRecord[],
  { project: fields, unitSystem = 'metric' }: Setting = {},
) {
  const project = aProject({ name: 'Flat', ...fields });
  const inProject = (record: object) => ({ ...record, projectId: project.id });
  const account = await anAccount([project, ...children.map(inProject)]);
  const phone = new TestPhone();
  await phone
    .openStorage('aplomb')
    .setMany({ preferences: JSON.stringify({ unitSystem }) });
  await launchSignedIn(account, phone);
  await openEstimate('Flat');

  return {
    phone,
    storage: phone.openStorage(`aplomb-${account.user.id}`),
    onServer: async <Type extends RecordType>(type: Type) =>
      liveRecords((await account.pullAll()) as AnyRecord[], type),
    pullFromAnotherPhone: async (record: AnyRecord) => {
      const updatedAt = new Date().toISOString();
      await account.push(inProject({ ...record, updatedAt }));
      setOnline(phone, false);
      setOnline(phone, true);
    },
  };
}

export function subtotalOf(amount: string) {
  return screen.findByLabelText(`Subtotal, €${amount}`);
}

export function rowOf(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function headingOf(name: string) {
  return screen.findByRole('heading', { name });
}
