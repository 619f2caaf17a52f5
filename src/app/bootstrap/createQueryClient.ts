import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { ReportError } from './errorReporter';

export function createQueryClient(reportError: ReportError): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read the phone's own copy: they work offline, go stale only when told,
      // and get the same object back for a record that has not changed.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 1_000 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.isErrorShownInline) {
          reportError(error);
        }
      },
    }),
  });
}
