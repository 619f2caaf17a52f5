import { totalAtQuality, type Quality } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import {
  useOpenProject,
  useProjectRecords,
  useService,
} from '../../../shared/ui';
import { perQuality } from '../../prices';
import { SetQualityOfAllUseCase } from '../application/SetQualityOfAllUseCase';
import { sharedQuality } from '../domain/sharedQuality';

interface OverallQualityViewModel {
  selected?: Quality;
  totalAt: Record<Quality, number>;
  /** The quality that waits for the user to confirm it. */
  asked?: Quality;
  ask: (quality: Quality) => void;
  cancel: () => void;
  confirm: (quality: Quality) => void;
  isSaving: boolean;
}

export function useOverallQuality(): OverallQualityViewModel {
  const project = useOpenProject();
  const lines = useProjectRecords('lineItem');
  const setQualityOfAll = useService(SetQualityOfAllUseCase);
  const [asked, setAsked] = useState<Quality>();
  const cancel = (): void => setAsked(undefined);
  const saving = useMutation({
    mutationFn: (quality: Quality) =>
      setQualityOfAll.execute(project.id, quality),
    onSettled: cancel,
  });
  const selected = sharedQuality(lines);

  // Three more passes over every line, which an edit's own total does not wait for.
  const settledLines = useDeferredValue(lines);
  const totalAt = useMemo(
    () => perQuality(quality => totalAtQuality(settledLines, quality)),
    [settledLines],
  );

  return {
    selected,
    totalAt,
    asked,
    ask: quality => setAsked(quality === selected ? undefined : quality),
    cancel,
    confirm: saving.mutate,
    isSaving: saving.isPending,
  };
}
