import type { RenderRequest } from '@aplomb/core';

export interface RenderGateway {
  queue(request: RenderRequest): Promise<void>;
}
