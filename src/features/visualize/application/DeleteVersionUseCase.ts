import type { Rendering } from '@aplomb/core';
import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';

export class DeleteVersionUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
  ) {}

  async execute({
    id,
    projectId,
    imageKey,
    sourcePhotoKey,
  }: Rendering): Promise<void> {
    await this.records.edit(projectId, editor => editor.remove(id));
    if (imageKey) {
      await this.takeOffCover(projectId, imageKey);
      await this.files.discard(projectId, imageKey);
    }
    // The photo stays for as long as another version names it.
    await this.files.discard(projectId, sourcePhotoKey);
  }

  private takeOffCover(projectId: string, imageKey: string): Promise<void> {
    return this.records.edit(ACCOUNT_SCOPE, editor => {
      if (editor.find('project', projectId)?.coverPhotoKey === imageKey) {
        editor.change('project', projectId, { coverPhotoKey: undefined });
      }
    });
  }
}
