import type { LookChange, Rendering } from '@aplomb/core';
import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {
  cacheKeys,
  SHOWN_INLINE,
  useFormatter,
  useService,
} from '../../../shared/ui';
import {
  AddVersionUseCase,
  type NewRoom,
} from '../application/AddVersionUseCase';
import { SendVersionUseCase } from '../application/SendVersionUseCase';

interface Request {
  start: NewRoom | Rendering;
  change: LookChange;
  onStored: (version: Rendering) => void;
}

export interface RenderRequests {
  isSending: boolean;
  /** Why the last version did not reach the queue. */
  error: unknown;
  request: (request: Request) => void;
  retry: (version: Rendering) => void;
}

export function useRenderRequests(projectId: string): RenderRequests {
  const { language } = useFormatter();
  const queries = useQueryClient();
  const addVersion = useService(AddVersionUseCase);
  const sendVersion = useService(SendVersionUseCase);
  const mutationKey = cacheKeys.renderRequest(projectId);

  const sending = useMutation({
    mutationKey,
    meta: SHOWN_INLINE,
    mutationFn: (version: Rendering) => sendVersion.execute(version, language),
  });
  const adding = useMutation({
    mutationKey,
    mutationFn: ({ start, change }: Request) =>
      addVersion.execute(projectId, start, change),
    onSuccess: (version, { onStored }) => {
      onStored(version);
      sending.mutate(version);
    },
  });

  return {
    isSending: useIsMutating({ mutationKey }) > 0,
    error: sending.error,
    request: request => {
      if (queries.isMutating({ mutationKey }) === 0) {
        adding.mutate(request);
      }
    },
    retry: sending.mutate,
  };
}
