import type { PlanFile } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';

export class RemovePlanFileUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
  ) {}

  async execute({ id, projectId, fileKey }: PlanFile): Promise<void> {
    await this.records.edit(projectId, editor => editor.remove(id));
    await this.files.discard(projectId, fileKey);
  }
}
