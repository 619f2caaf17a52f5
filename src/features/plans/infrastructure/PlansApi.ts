import type {
  DescribeReply,
  DescribeRequest,
  PlansReply,
  PlansRequest,
} from '@aplomb/core';
import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { PlansGateway } from '../application/PlansGateway';

export class PlansApi implements PlansGateway {
  constructor(private readonly api: ApiClient) {}

  propose(data: PlansRequest): Promise<PlansReply> {
    return this.api.requestSlow({ method: 'POST', url: '/ai/plans', data });
  }

  describe(data: DescribeRequest): Promise<DescribeReply> {
    return this.api.requestSlow({ method: 'POST', url: '/ai/describe', data });
  }
}
