import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { contentsOf, type TreeNode } from '../domain/tree';

export class DeleteNodeUseCase {
  constructor(private readonly records: RecordRepository) {}

  /** Lines that are kept show under "General". Resolves to the ids that `undo` takes. */
  execute(node: TreeNode, shouldKeepLines: boolean): Promise<string[]> {
    return this.records.edit(node.projectId, editor => {
      const { packages, lines } = contentsOf(node, {
        packages: editor.list('workPackage'),
        lines: editor.list('lineItem'),
      });
      const ids = [node, ...packages, ...(shouldKeepLines ? [] : lines)].map(
        ({ id }) => id,
      );
      ids.forEach(id => editor.remove(id));
      return ids;
    });
  }

  undo(projectId: string, ids: string[]): Promise<void> {
    return this.records.edit(projectId, editor =>
      ids.forEach(id => editor.restore(id)),
    );
  }
}
