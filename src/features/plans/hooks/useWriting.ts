import type { WorkPackage } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  SHOWN_INLINE,
  useFormatter,
  useIsConnected,
  useOpenProject,
  useService,
} from '../../../shared/ui';
import { ApprovePackagesUseCase } from '../application/ApprovePackagesUseCase';
import { WriteDescriptionsUseCase } from '../application/WriteDescriptionsUseCase';
import { withStatus } from '../domain/progress';
import { useTree } from './useTree';

export interface Writing {
  /** The package that is being described now. */
  currentId?: string;
  /** Why the run has paused, when the banner does not say so. */
  error: unknown;
  resume: () => void;
  request: (packages: WorkPackage[]) => void;
}

/** Keeps the waiting packages being described, for as long as the server can be reached. */
export function useWriting(): Writing {
  const { language } = useFormatter();
  const project = useOpenProject();
  const isConnected = useIsConnected();
  const [next] = withStatus(useTree().packages, 'waiting');
  const approve = useService(ApprovePackagesUseCase);
  const writeDescriptions = useService(WriteDescriptionsUseCase);

  const approval = useMutation({
    mutationFn: (packages: WorkPackage[]) =>
      approve.execute(project.id, packages),
  });
  const {
    mutate: run,
    reset,
    isPending,
    error,
  } = useMutation({
    meta: SHOWN_INLINE,
    mutationFn: () => writeDescriptions.execute(project.id, language),
  });

  const currentId = isConnected && !error ? next?.id : undefined;
  useEffect(() => {
    if (currentId && !isPending) {
      run();
    }
  }, [currentId, isPending, run]);

  useEffect(() => {
    if (error && !isConnected) {
      reset();
    }
  }, [error, isConnected, reset]);

  return { currentId, error, resume: reset, request: approval.mutate };
}
