import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEstimateParts, useService } from '../../../shared/ui';
import { contentsOf, DeleteGroupUseCase, useUndoToast } from '../../estimate';
import { MoveNodeUseCase } from '../application/MoveNodeUseCase';
import { type Position, type TreeNode, type TreeRow } from '../domain/tree';
import { useTree } from './useTree';

export type TreeSheet =
  { kind: 'newZone' } | { kind: 'edit' | 'menu' | 'newPackage'; row: TreeRow };

export interface StructureViewModel {
  rows: TreeRow[];
  sheet?: TreeSheet;
  openSheet: (sheet: TreeSheet) => void;
  closeSheet: () => void;
  lineCountOf: (node: TreeNode) => number;
  move: (node: TreeNode, position: Position) => void;
  remove: (node: TreeNode, lines: 'keep' | 'delete') => void;
}

export function useStructureStep(): StructureViewModel {
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const parts = useEstimateParts();
  const moveNode = useService(MoveNodeUseCase);
  const deleteGroup = useService(DeleteGroupUseCase);
  const [sheet, openSheet] = useState<TreeSheet>();
  const closeSheet = (): void => openSheet(undefined);
  const editing = useMutation({
    mutationFn: (edit: () => Promise<void>) => edit(),
    onMutate: closeSheet,
  });

  async function removeWithUndo(
    node: TreeNode,
    shouldKeepLines: boolean,
  ): Promise<void> {
    const ids = await deleteGroup.execute(node.projectId, node.id, {
      shouldKeepLines,
    });
    offerUndo(t('plans.tree.deleted', { name: node.name }), () =>
      deleteGroup.undo(node.projectId, ids),
    );
  }

  return {
    rows: useTree().rows,
    sheet,
    openSheet,
    closeSheet,
    lineCountOf: node => contentsOf(node.id, parts).lines.length,
    move: (node, position) =>
      editing.mutate(() => moveNode.execute(node, position)),
    remove: (node, lines) =>
      editing.mutate(() => removeWithUndo(node, lines === 'keep')),
  };
}
