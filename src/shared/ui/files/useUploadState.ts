import type { UploadState } from '../../application/ports/UserFiles';
import { USER_FILES } from '../../application/tokens';
import { useObserved } from '../hooks/useObserved';
import { useService } from '../hooks/useService';

/** Nothing once the file is sent, or if it was added on another phone. */
export function useUploadState(fileKey: string): UploadState | undefined {
  return useObserved(
    useService(USER_FILES).uploads,
    uploads => uploads[fileKey],
  );
}
