import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  useEstimateParts,
  useOpenProject,
  useService,
} from '../../../shared/ui';
import { DeleteGroupUseCase } from '../application/DeleteGroupUseCase';
import { contentsOf } from '../domain/contentsOf';
import { useUndoToast } from './useUndoToast';

export interface ZoneToDelete {
  zoneId: string;
  name: string;
}

interface ZoneDeletion {
  /** With those left to price, which the estimate does not list. */
  lineCount: number;
  confirm: () => void;
}

export function useZoneDeletion(
  { zoneId, name }: ZoneToDelete,
  close: () => void,
): ZoneDeletion {
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const project = useOpenProject();
  const parts = useEstimateParts();
  const deleteGroup = useService(DeleteGroupUseCase);
  const deletion = useMutation({
    mutationFn: () => deleteGroup.execute(project.id, zoneId),
    onMutate: close,
    onSuccess: ids =>
      offerUndo(t('estimate.deleteZone.done', { name }), () =>
        deleteGroup.undo(project.id, ids),
      ),
  });
  return {
    lineCount: contentsOf(zoneId, parts).lines.length,
    confirm: deletion.mutate,
  };
}
