import { liveRecords, parentProjectId, type AnyRecord } from '@aplomb/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { ACCOUNT_SCOPE } from '../../../shared/application/ports/RecordRepository';
import type { SetAsideChange } from '../../../shared/application/ports/Synchronizer';
import { SYNCHRONIZER } from '../../../shared/application/tokens';
import {
  cacheKeys,
  SHOWN_INLINE,
  useScopeRecords,
  useService,
} from '../../../shared/ui';
import { SET_ASIDE_CHANGES } from '../application/tokens';

export interface ListedChange extends SetAsideChange {
  projectName?: string;
}

interface SetAsideViewModel {
  changes: ListedChange[];
  error: unknown;
  isRetrying: boolean;
  isRefusedAgain: boolean;
  retry: () => void;
  discard: (records: AnyRecord[]) => void;
}

export function useSetAsideSheet(onEmptied: () => void): SetAsideViewModel {
  const setAside = useService(SET_ASIDE_CHANGES);
  const synchronizer = useService(SYNCHRONIZER);
  const account = useScopeRecords(ACCOUNT_SCOPE);
  const projects = liveRecords(account.data ?? [], 'project');
  const listed = useQuery({
    queryKey: cacheKeys.setAside,
    queryFn: () => setAside.list(),
  });

  async function closeIfEmptied(): Promise<void> {
    if ((await setAside.list()).length === 0) {
      onEmptied();
    }
  }
  const retry = useMutation({
    mutationFn: async (_retried: SetAsideChange[]) => {
      await setAside.requeue();
      await synchronizer.syncNow();
    },
    onSettled: closeIfEmptied,
    meta: SHOWN_INLINE,
  });
  const discard = useMutation({
    mutationFn: (records: AnyRecord[]) => setAside.discard(records),
    onSuccess: closeIfEmptied,
    meta: SHOWN_INLINE,
  });
  // Changes are not set aside while they are being retried, but they stay in view.
  const shown = retry.isPending ? retry.variables : (listed.data ?? []);

  return {
    changes: shown.map(change => ({
      ...change,
      projectName: projects.find(
        project => project.id === parentProjectId(change.record),
      )?.name,
    })),
    error: listed.error ?? discard.error ?? retry.error,
    isRetrying: retry.isPending,
    isRefusedAgain: retry.isSuccess,
    retry: () => retry.mutate(shown),
    discard: discard.mutate,
  };
}
