import type { EnergyCertificate, Language } from '@aplomb/core';
import { AppError } from '../../../shared/application/AppError';
import type {
  RecordFields,
  RecordRepository,
} from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';
import { isRead } from '../domain/certificates';
import type { CertificateGateway } from './CertificateGateway';
import type { RemoveCertificatesUseCase } from './RemoveCertificatesUseCase';

/** Has the project's unread certificate read. Each step is stored, so it can be taken up again after any of them. */
export class AnalyseCertificateUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
    private readonly reader: CertificateGateway,
    private readonly removeCertificates: RemoveCertificatesUseCase,
  ) {}

  async execute(projectId: string, language: Language): Promise<void> {
    const certificates = await this.records.list(
      projectId,
      'energyCertificate',
    );
    const unread = certificates.find(certificate => !isRead(certificate));
    if (!unread) {
      return;
    }
    await this.files.ensureUploaded(unread.fileKey);
    await this.change(unread, { status: 'analysing', failure: undefined });
    try {
      const reading = await this.reader.read({
        fileKey: unread.fileKey,
        language,
      });
      await this.change(unread, { ...reading, status: 'done' });
    } catch (error) {
      await this.change(unread, {
        status: 'failed',
        failure: error instanceof AppError ? error.code : undefined,
      });
      throw error;
    }
    // The earlier certificate gives way, unless another device gave up on this one meanwhile.
    if (await this.records.find(projectId, 'energyCertificate', unread.id)) {
      await this.removeCertificates.execute(
        projectId,
        ({ id }) => id !== unread.id,
      );
    }
  }

  private change(
    { projectId, id }: EnergyCertificate,
    changes: Partial<RecordFields<'energyCertificate'>>,
  ): Promise<void> {
    return this.records.edit(projectId, editor =>
      editor.change('energyCertificate', id, changes),
    );
  }
}
