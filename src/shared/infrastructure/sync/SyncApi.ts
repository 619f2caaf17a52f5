import type { AnyRecord, PullReply, PushReply } from '@aplomb/core';
import type { ApiClient } from '../api/ApiClient';

export interface SyncRemote {
  push(records: AnyRecord[]): Promise<PushReply>;
  pull(since?: string): Promise<PullReply>;
}

export class SyncApi implements SyncRemote {
  constructor(private readonly api: ApiClient) {}

  push(records: AnyRecord[]): Promise<PushReply> {
    return this.api.request({
      method: 'PUT',
      url: '/records',
      data: { records },
    });
  }

  pull(since?: string): Promise<PullReply> {
    return this.api.request({
      method: 'GET',
      url: '/records',
      params: { since },
    });
  }
}
