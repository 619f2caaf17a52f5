import { fixedSummary, type Language } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { Figures, ReadCertificate } from '../domain/certificates';

export class CorrectCertificateUseCase {
  constructor(private readonly records: RecordRepository) {}

  async execute(
    certificate: ReadCertificate,
    changes: Partial<Figures>,
    language: Language,
  ): Promise<void> {
    if (Object.keys(changes).length === 0) {
      return;
    }
    // The old summary may quote the figure that was wrong.
    const summary = fixedSummary({ ...certificate, ...changes }, language);
    await this.records.edit(certificate.projectId, editor =>
      editor.change('energyCertificate', certificate.id, {
        ...changes,
        summary,
      }),
    );
  }
}
