import type { EnergyCertificate } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';

export class RemoveCertificatesUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
  ) {}

  async execute(
    projectId: string,
    isUnwanted: (certificate: EnergyCertificate) => boolean,
  ): Promise<void> {
    const certificates = await this.records.list(
      projectId,
      'energyCertificate',
    );
    for (const { id, fileKey } of certificates.filter(isUnwanted)) {
      await this.records.edit(projectId, editor => editor.remove(id));
      await this.files.discard(projectId, fileKey);
    }
  }
}
