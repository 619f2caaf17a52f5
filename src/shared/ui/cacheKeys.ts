import type { Scope } from '../application/ports/RecordRepository';

/** Every TanStack Query key. A change to a scope's records refreshes each key that starts with `scope(…)`. */
export const cacheKeys = {
  startup: ['startup'],
  digests: ['digests'],
  scope: (scope: Scope) => ['scope', scope],
  records: (scope: Scope) => ['scope', scope, 'records'],
  record: (scope: Scope, id: string) => ['scope', scope, 'record', id],
  bin: (scope: Scope) => ['scope', scope, 'bin'],
  setAside: ['digests', 'setAside'],
  priceBook: ['priceBook'],
  file: (key: string) => ['file', key],
  thumbnail: (key: string) => ['file', key, 'thumbnail'],
  certificateReading: (projectId: string) => ['certificateReading', projectId],
  renderPolling: ['renderPolling'],
  renderRequest: (projectId: string) => ['renderRequest', projectId],
  planReading: (projectId: string) => ['planReading', projectId],
  assistantReply: (projectId: string) => ['assistantReply', projectId],
} as const;
