import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { contentsOf } from '../domain/contentsOf';
import { checkLineCount } from './addLines';

/** Deletes a zone or a package, with what is under it. */
export class DeleteGroupUseCase {
  constructor(private readonly records: RecordRepository) {}

  /** Lines that are kept show under "General". Resolves to the ids that `undo` takes. */
  execute(
    projectId: string,
    groupId: string,
    { shouldKeepLines = false }: { shouldKeepLines?: boolean } = {},
  ): Promise<string[]> {
    return this.records.edit(projectId, editor => {
      const { packages, lines } = contentsOf(groupId, {
        packages: editor.list('workPackage'),
        lines: editor.list('lineItem'),
      });
      const contents = shouldKeepLines ? packages : [...packages, ...lines];
      const ids = [groupId, ...contents.map(({ id }) => id)];
      ids.forEach(id => editor.remove(id));
      return ids;
    });
  }

  undo(projectId: string, ids: string[]): Promise<void> {
    return this.records.edit(projectId, editor => {
      ids.forEach(id => editor.restore(id));
      checkLineCount(editor.list('lineItem').length);
    });
  }
}
