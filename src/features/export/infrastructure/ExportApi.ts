import type { ExportReply, ExportRequest } from '@aplomb/core';
import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { ExportGateway } from '../application/ExportGateway';

export class ExportApi implements ExportGateway {
  constructor(private readonly api: ApiClient) {}

  build(data: ExportRequest): Promise<ExportReply> {
    return this.api.requestSlow({ method: 'POST', url: '/exports', data });
  }
}
