import type { Caller } from '../../../../test/support/Caller';
import type { Holdings } from './holdings';

export interface Attempt {
  with: string;
  /** A stranger's call, given the owner's things and the stranger's own. */
  call: (stranger: Caller, theirs: Holdings, own: Holdings) => Promise<object>;
  gets: object;
}

export const NOT_FOUND = { status: 404, body: { code: 'not_found' } };
export const UNKNOWN_PROJECT = {
  status: 404,
  body: { code: 'unknown_project' },
};
