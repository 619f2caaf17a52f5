import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { USER_FILES } from '../../application/tokens';
import { cacheKeys } from '../cacheKeys';
import { useService } from '../hooks/useService';

const RETRY_MS = 5_000;

/** Where a file is on this phone. It keeps trying: the network may return, or another phone finish sending it. */
export function useFileUri(
  projectId: string,
  fileKey: string,
): UseQueryResult<string> {
  const files = useService(USER_FILES);
  return useQuery({
    queryKey: cacheKeys.file(fileKey),
    queryFn: () => files.localUri(projectId, fileKey),
    refetchInterval: ({ state }) => (state.data ? false : RETRY_MS),
  });
}
