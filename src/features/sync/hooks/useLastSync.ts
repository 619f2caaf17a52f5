import { useMutation } from '@tanstack/react-query';
import { SYNCHRONIZER } from '../../../shared/application/tokens';
import {
  SHOWN_INLINE,
  useObserved,
  useService,
  type Loading,
} from '../../../shared/ui';
import { SYNC_PROGRESS } from '../application/tokens';

/** The last sync's failure, with a Retry that hides it for as long as it runs. */
export function useLastSync(): Loading {
  const synchronizer = useService(SYNCHRONIZER);
  const progress = useService(SYNC_PROGRESS);
  const failure = useObserved(progress, state => state.failure);
  const retry = useMutation({
    mutationFn: () => synchronizer.syncNow(),
    meta: SHOWN_INLINE,
  });
  return {
    error: retry.isPending ? undefined : failure,
    refetch: () => retry.mutate(),
  };
}
