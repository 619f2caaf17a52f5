import type { PickedFile } from '../../../shared/application/ports/PickedFile';
import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';
import type { Project } from '@aplomb/core';

export type ProjectFields = Pick<
  Project,
  'name' | 'city' | 'surfaceM2' | 'budget'
>;
export type CoverChange = PickedFile | 'removed' | 'unchanged';

export class ReviseProjectUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
  ) {}

  async execute(
    projectId: string,
    changes: Partial<ProjectFields>,
    cover: CoverChange,
  ): Promise<void> {
    await this.records.edit(ACCOUNT_SCOPE, editor =>
      editor.change('project', projectId, changes),
    );
    if (cover === 'removed') {
      await this.setCover(projectId, undefined);
    } else if (cover !== 'unchanged') {
      await this.setCover(projectId, await this.files.attach(projectId, cover));
    }
  }

  private async setCover(
    projectId: string,
    coverPhotoKey: string | undefined,
  ): Promise<void> {
    const oldKey = await this.records.edit(ACCOUNT_SCOPE, editor => {
      const before = editor.find('project', projectId);
      editor.change('project', projectId, { coverPhotoKey });
      return before?.coverPhotoKey;
    });
    if (oldKey) {
      await this.files.discard(projectId, oldKey);
    }
  }
}
