import type { CertificateReply, CertificateRequest } from '@aplomb/core';
import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { CertificateGateway } from '../application/CertificateGateway';

export class CertificateApi implements CertificateGateway {
  constructor(private readonly api: ApiClient) {}

  read(data: CertificateRequest): Promise<CertificateReply> {
    return this.api.requestSlow({
      method: 'POST',
      url: '/ai/certificate',
      data,
    });
  }
}
