import { hasErrorCode } from '../../../shared/application/AppError';
import { ACCOUNT_SCOPE } from '../../../shared/application/ports/RecordRepository';
import { useDigests } from '../../../shared/ui';
import { useFirstPull } from './useFirstPull';
import { useHasLasted } from './useHasLasted';
import { useLastSync } from './useLastSync';

/** An edit is normally sent well within this, and is then never mentioned. */
const QUIET_MS = 3_000;

/** The connection banner or Sign in already explains these. */
const SHOWN_ELSEWHERE = ['offline', 'unreachable', 'unauthorized'] as const;

interface SyncStatusViewModel {
  waitingCount: number;
  setAsideCount: number;
  failure: unknown;
  retry: () => void;
}

export function useSyncStatus(): SyncStatusViewModel {
  const digests = useDigests().data;
  const { error, refetch } = useLastSync();
  const isListLoading = useFirstPull() && !digests?.has(ACCOUNT_SCOPE);
  const isShownElsewhere =
    isListLoading || SHOWN_ELSEWHERE.some(code => hasErrorCode(error, code));

  const sumOf = (field: 'unsentCount' | 'setAsideCount'): number =>
    [...(digests?.values() ?? [])].reduce((sum, one) => sum + one[field], 0);
  const unsentCount = sumOf('unsentCount');
  const isWaiting = useHasLasted(unsentCount > 0, QUIET_MS);

  return {
    waitingCount: isWaiting ? unsentCount : 0,
    setAsideCount: sumOf('setAsideCount'),
    failure: isShownElsewhere ? undefined : error,
    retry: refetch,
  };
}
