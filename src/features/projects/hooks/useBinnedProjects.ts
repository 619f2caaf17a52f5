import type { Project } from '@aplomb/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { ACCOUNT_SCOPE } from '../../../shared/application/ports/RecordRepository';
import { PROJECT_BIN } from '../../../shared/application/tokens';
import { cacheKeys, useService } from '../../../shared/ui';

/** The deleted projects that can still be brought back. */
export function useBinnedProjects(): {
  projects: Project[];
  undo: (projectId: string) => void;
} {
  const bin = useService(PROJECT_BIN);
  const binned = useQuery({
    queryKey: cacheKeys.bin(ACCOUNT_SCOPE),
    queryFn: () => bin.list(),
  });
  const undo = useMutation({
    mutationFn: (projectId: string) => bin.undo(projectId),
  });
  return { projects: binned.data ?? [], undo: undo.mutate };
}
