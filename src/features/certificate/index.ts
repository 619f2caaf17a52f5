export { AnalyseCertificateUseCase } from './application/AnalyseCertificateUseCase';
export { CorrectCertificateUseCase } from './application/CorrectCertificateUseCase';
export { ImportCertificateUseCase } from './application/ImportCertificateUseCase';
export { RemoveCertificatesUseCase } from './application/RemoveCertificatesUseCase';
export { CertificateRow } from './components/CertificateRow';
export { CertificateApi } from './infrastructure/CertificateApi';
export { certificateStrings } from './locales/strings';
export { CertificateScreen } from './screens/CertificateScreen';
