import { inOrder, LIMITS, type PlanFile } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import type { PickedFile } from '../../../shared/application/ports/PickedFile';
import {
  useOpenProject,
  useProjectRecords,
  useService,
} from '../../../shared/ui';
import { useDocumentChooser } from '../../../shared/ui/files';
import { AddPlanFilesUseCase } from '../application/AddPlanFilesUseCase';
import { RemovePlanFileUseCase } from '../application/RemovePlanFileUseCase';

interface PlanFilesViewModel {
  files: PlanFile[];
  isFull: boolean;
  isAdding: boolean;
  /** Why files of the last choice were left out. */
  problem?: string;
  choose: () => void;
  add: (picked: PickedFile[]) => void;
  remove: (file: PlanFile) => void;
}

export function usePlanFiles(): PlanFilesViewModel {
  const project = useOpenProject();
  const files = inOrder(useProjectRecords('planFile'));
  const addFiles = useService(AddPlanFilesUseCase);
  const removeFile = useService(RemovePlanFileUseCase);
  const adding = useMutation({
    mutationFn: (picked: PickedFile[]) => addFiles.execute(project.id, picked),
  });
  const removal = useMutation({
    mutationFn: (file: PlanFile) => removeFile.execute(file),
  });
  const { choose, isChoosing, problem } = useDocumentChooser({
    accept: 'pdfOrImage',
    maxCount: LIMITS.planFiles - files.length,
    onPicked: adding.mutate,
  });

  return {
    files,
    isFull: files.length >= LIMITS.planFiles,
    isAdding: isChoosing || adding.isPending,
    problem,
    choose,
    add: adding.mutate,
    remove: removal.mutate,
  };
}
