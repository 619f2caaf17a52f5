import { isOutdated, type WorkPackage } from '@aplomb/core';

export type PackageStatus =
  'proposed' | 'unwritten' | 'waiting' | 'failed' | 'outdated' | 'written';

export const STEPS = ['files', 'structure', 'descriptions'] as const;
export type Step = (typeof STEPS)[number];

export function statusOf(workPackage: WorkPackage): PackageStatus {
  const { state, writing } = workPackage;
  if (state === 'proposed') {
    return 'proposed';
  }
  const unwritten = isOutdated(workPackage) ? 'outdated' : 'unwritten';
  return writing ?? (state === 'described' ? 'written' : unwritten);
}

export function withStatus(
  packages: WorkPackage[],
  ...statuses: PackageStatus[]
): WorkPackage[] {
  return packages.filter(workPackage =>
    statuses.includes(statusOf(workPackage)),
  );
}

/** Packages made in other modes are approved from the start, and still wait for Approve to be described. */
export function awaitingApproval(packages: WorkPackage[]): WorkPackage[] {
  return withStatus(packages, 'proposed', 'unwritten');
}

/** Where the user left off. */
export function openingStep(packages: WorkPackage[]): Step {
  if (withStatus(packages, 'proposed').length > 0) {
    return 'structure';
  }
  return awaitingApproval(packages).length < packages.length
    ? 'descriptions'
    : 'files';
}
