import {
  AnalyseCertificateUseCase,
  CertificateApi,
  CorrectCertificateUseCase,
  ImportCertificateUseCase,
  RemoveCertificatesUseCase,
} from '../../../features/certificate';
import { RECORDS, USER_FILES } from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { Provide } from '../Provide';

export function provideCertificate(provide: Provide): void {
  provide(
    RemoveCertificatesUseCase,
    get => new RemoveCertificatesUseCase(get(RECORDS), get(USER_FILES)),
  );
  provide(
    ImportCertificateUseCase,
    get =>
      new ImportCertificateUseCase(
        get(RECORDS),
        get(USER_FILES),
        get(RemoveCertificatesUseCase),
      ),
  );
  provide(
    AnalyseCertificateUseCase,
    get =>
      new AnalyseCertificateUseCase(
        get(RECORDS),
        get(USER_FILES),
        new CertificateApi(get(ApiClient)),
        get(RemoveCertificatesUseCase),
      ),
  );
  provide(
    CorrectCertificateUseCase,
    get => new CorrectCertificateUseCase(get(RECORDS)),
  );
}
