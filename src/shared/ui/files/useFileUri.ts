import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../../application/AppError';
import { USER_FILES } from '../../application/tokens';
import { cacheKeys } from '../cacheKeys';
import { useService } from '../hooks/useService';

const RETRY_MS = 5_000;

/** A file that the server lacks may never come, so it is asked for less and less often. */
function retryDelay(error: unknown, failureCount: number): number {
  return hasErrorCode(error, 'not_found') ? RETRY_MS * failureCount : RETRY_MS;
}

/** Where a file is on this phone. It keeps trying: the network may return, or another phone finish sending it. */
export function useFileUri(
  projectId: string,
  fileKey: string,
): UseQueryResult<string> {
  const files = useService(USER_FILES);
  return useQuery({
    queryKey: cacheKeys.file(fileKey),
    queryFn: () => files.localUri(projectId, fileKey),
    refetchInterval: ({ state }) =>
      state.data ? false : retryDelay(state.error, state.errorUpdateCount),
  });
}
