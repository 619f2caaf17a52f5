import type { Offer } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';

export class DeleteOfferUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
  ) {}

  async execute({ id, projectId, fileKey }: Offer): Promise<void> {
    await this.records.edit(projectId, editor => editor.remove(id));
    if (fileKey) {
      await this.files.discard(projectId, fileKey);
    }
  }
}
