import { qualityChange, type Quality } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';

export class SetQualityOfAllUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(projectId: string, quality: Quality): Promise<void> {
    return this.records.edit(projectId, editor => {
      for (const line of editor.list('lineItem')) {
        editor.change('lineItem', line.id, qualityChange(line, quality));
      }
    });
  }
}
