import { inOrder } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { Position, TreeNode } from '../domain/tree';
import { markOutdated, packagesIn } from './treeEdits';

export class MoveNodeUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(node: TreeNode, { zoneId, index }: Position): Promise<void> {
    return this.records.edit(node.projectId, editor => {
      const siblings: TreeNode[] = zoneId
        ? packagesIn(editor, zoneId)
        : editor.list('zone');
      const reordered = inOrder(siblings).filter(({ id }) => id !== node.id);
      reordered.splice(index, 0, node);
      reordered.forEach(({ type, id }, order) =>
        editor.change(type, id, { order }),
      );
      if (node.type === 'workPackage' && node.zoneId !== zoneId) {
        editor.change('workPackage', node.id, { zoneId });
        markOutdated(editor, [node]);
      }
    });
  }
}
