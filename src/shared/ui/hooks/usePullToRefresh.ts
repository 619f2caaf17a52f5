import { useMutation } from '@tanstack/react-query';
import { SYNCHRONIZER } from '../../application/tokens';
import { useService } from './useService';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The props that make a list sync when it is pulled down. */
export function usePullToRefresh(): PullToRefresh {
  const synchronizer = useService(SYNCHRONIZER);
  const sync = useMutation({ mutationFn: () => synchronizer.syncNow() });
  return { refreshing: sync.isPending, onRefresh: () => sync.mutate() };
}
