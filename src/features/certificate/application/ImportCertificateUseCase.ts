import type { PickedFile } from '../../../shared/application/ports/PickedFile';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';
import { isRead } from '../domain/certificates';
import type { RemoveCertificatesUseCase } from './RemoveCertificatesUseCase';

export class ImportCertificateUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
    private readonly removeCertificates: RemoveCertificatesUseCase,
  ) {}

  async execute(projectId: string, file: PickedFile): Promise<void> {
    const fileKey = await this.files.attach(projectId, file);
    await this.removeCertificates.execute(
      projectId,
      certificate => !isRead(certificate),
    );
    await this.records.edit(projectId, editor =>
      editor.add('energyCertificate', {
        fileKey,
        fileName: file.name,
        status: 'uploading',
        heatLoss: [],
        recommendations: [],
        packs: [],
        summary: '',
      }),
    );
  }
}
