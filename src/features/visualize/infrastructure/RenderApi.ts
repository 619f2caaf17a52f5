import type { RenderRequest } from '@aplomb/core';
import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { RenderGateway } from '../application/RenderGateway';

export class RenderApi implements RenderGateway {
  constructor(private readonly api: ApiClient) {}

  queue(data: RenderRequest): Promise<void> {
    return this.api.request({ method: 'POST', url: '/ai/render', data });
  }
}
