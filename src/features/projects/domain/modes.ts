import type { UserRole } from '@aplomb/core';

/** The ways into a project, each named as its route. */
export const MODES = [
  'Assistant',
  'Certificate',
  'Visualize',
  'Plans',
] as const;
export type Mode = (typeof MODES)[number];

export const SUGGESTED_MODES: Record<UserRole, Mode[]> = {
  individual: ['Assistant'],
  professional: ['Plans', 'Assistant'],
};
