import type { Project } from '@aplomb/core';
import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';

export class MakeCoverUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
  ) {}

  async execute(project: Project, imageKey: string): Promise<void> {
    await this.records.edit(ACCOUNT_SCOPE, editor =>
      editor.change('project', project.id, { coverPhotoKey: imageKey }),
    );
    if (project.coverPhotoKey) {
      await this.files.discard(project.id, project.coverPhotoKey);
    }
  }
}
