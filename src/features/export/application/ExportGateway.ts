import type { ExportReply, ExportRequest } from '@aplomb/core';

export interface ExportGateway {
  build(request: ExportRequest): Promise<ExportReply>;
}
