import { CONNECTION } from '../../application/tokens';
import { useObserved } from './useObserved';
import { useService } from './useService';

/** Why the server cannot be called now, if it cannot. */
export function useConnectionProblem(): 'offline' | 'unreachable' | undefined {
  return useObserved(
    useService(CONNECTION),
    ({ isOnline, isServerReachable }) => {
      if (!isOnline) {
        return 'offline';
      }
      return isServerReachable ? undefined : 'unreachable';
    },
  );
}

export function useIsConnected(): boolean {
  return useConnectionProblem() === undefined;
}
