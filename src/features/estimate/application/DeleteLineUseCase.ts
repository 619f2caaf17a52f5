import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { checkLineCount } from './addLines';

export class DeleteLineUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(projectId: string, lineId: string): Promise<void> {
    return this.records.edit(projectId, editor => editor.remove(lineId));
  }

  undo(projectId: string, lineId: string): Promise<void> {
    return this.records.edit(projectId, editor => {
      editor.restore(lineId);
      checkLineCount(editor.list('lineItem').length);
    });
  }
}
