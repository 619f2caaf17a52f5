import type { Language } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { addLines, type NewLine } from './addLines';

export class AddLineUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(
    projectId: string,
    newLine: NewLine,
    language: Language,
  ): Promise<void> {
    return this.records.edit(projectId, editor =>
      addLines(editor, [newLine], language),
    );
  }
}
