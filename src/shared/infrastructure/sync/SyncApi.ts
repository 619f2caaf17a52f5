import {
  timestampSchema,
  type AnyRecord,
  type PullReply,
  type PushReply,
} from '@aplomb/core';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { AppError } from '../../application/AppError';
import type { ApiClient } from '../api/ApiClient';

export interface SyncRemote {
  push(records: AnyRecord[]): Promise<PushReply>;
  pull(since?: string): Promise<PullReply>;
}

/** Tells our server's reply from a Wi-Fi portal's. The records go unparsed, to keep what a later release adds. */
const ownReplySchema = z.object({ serverTime: timestampSchema });

export class SyncApi implements SyncRemote {
  constructor(private readonly api: ApiClient) {}

  push(records: AnyRecord[]): Promise<PushReply> {
    return this.call({ method: 'PUT', data: { records } });
  }

  pull(since?: string): Promise<PullReply> {
    return this.call({ method: 'GET', params: { since } });
  }

  private async call<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const reply = await this.api.request<Reply>({ url: '/records', ...config });
    if (!ownReplySchema.safeParse(reply).success) {
      throw new AppError('unreachable');
    }
    return reply;
  }
}
