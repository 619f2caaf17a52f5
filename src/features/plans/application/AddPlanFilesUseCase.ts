import { nextOrder } from '@aplomb/core';
import type { PickedFile } from '../../../shared/application/ports/PickedFile';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';

export class AddPlanFilesUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
  ) {}

  async execute(projectId: string, picked: PickedFile[]): Promise<void> {
    for (const file of picked) {
      const fileKey = await this.files.attach(projectId, file);
      await this.records.edit(projectId, editor =>
        editor.add('planFile', {
          fileKey,
          fileName: file.name,
          mimeType: file.mimeType,
          status: 'uploading',
          order: nextOrder(editor.list('planFile')),
        }),
      );
    }
  }
}
