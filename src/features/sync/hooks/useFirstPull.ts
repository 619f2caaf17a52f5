import { useObserved, useService, type Loading } from '../../../shared/ui';
import { SYNC_PROGRESS } from '../application/tokens';
import { useLastSync } from './useLastSync';

/** What to show in place of an empty list, until this phone has pulled the account once. */
export function useFirstPull(): Loading | undefined {
  const progress = useService(SYNC_PROGRESS);
  const hasPulled = useObserved(progress, state => state.hasPulled);
  const lastSync = useLastSync();
  return hasPulled ? undefined : lastSync;
}
