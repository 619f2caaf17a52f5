import type { AnyRecord } from '@aplomb/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  Scope,
  ScopeDigest,
} from '../../application/ports/RecordRepository';
import { RECORDS } from '../../application/tokens';
import { cacheKeys } from '../cacheKeys';
import { useService } from './useService';

/** A scope's records, kept fresh through edits and pulls. */
export function useScopeRecords(scope: Scope): UseQueryResult<AnyRecord[]> {
  const records = useService(RECORDS);
  return useQuery({
    queryKey: cacheKeys.records(scope),
    queryFn: () => records.listAll(scope),
  });
}

export function useDigests(): UseQueryResult<ReadonlyMap<Scope, ScopeDigest>> {
  const records = useService(RECORDS);
  return useQuery({
    queryKey: cacheKeys.digests,
    queryFn: () => records.digests(),
  });
}
