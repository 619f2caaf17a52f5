import { createStore } from 'zustand/vanilla';
import { ApiClient } from '../../src/shared/infrastructure/api/ApiClient';
import { SyncApi } from '../../src/shared/infrastructure/sync/SyncApi';
import type { Caller } from '../support/Caller';

export function apiClientOf({ url, token }: Caller) {
  const connection = createStore(() => ({
    isOnline: true,
    isServerReachable: true,
  }));
  return new ApiClient({ baseUrl: url, token, connection });
}

export function remoteOf(account: Caller) {
  return new SyncApi(apiClientOf(account));
}
