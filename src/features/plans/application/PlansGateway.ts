import type {
  DescribeReply,
  DescribeRequest,
  PlansReply,
  PlansRequest,
} from '@aplomb/core';

export interface PlansGateway {
  propose(request: PlansRequest): Promise<PlansReply>;
  describe(request: DescribeRequest): Promise<DescribeReply>;
}
