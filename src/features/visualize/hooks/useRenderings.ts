import { isBeingRendered, type Rendering } from '@aplomb/core';
import { useQuery } from '@tanstack/react-query';
import { SYNCHRONIZER } from '../../../shared/application/tokens';
import {
  cacheKeys,
  useIsConnected,
  useProjectRecords,
  useService,
} from '../../../shared/ui';

const POLL_INTERVAL_MS = 1_500;

/** The project's renderings, synced again and again while the server works on one. */
export function useRenderings(): Rendering[] {
  const synchronizer = useService(SYNCHRONIZER);
  const isConnected = useIsConnected();
  const renderings = useProjectRecords('rendering');
  useQuery({
    queryKey: cacheKeys.renderPolling,
    queryFn: () => synchronizer.syncNow().then(() => null),
    enabled: isConnected && renderings.some(isBeingRendered),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return renderings;
}
