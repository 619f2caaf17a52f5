import type { CertificateReply, CertificateRequest } from '@aplomb/core';

export interface CertificateGateway {
  read(request: CertificateRequest): Promise<CertificateReply>;
}
