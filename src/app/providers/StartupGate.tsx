import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { PREFERENCES, SESSION } from '../../shared/application/tokens';
import { cacheKeys, LoadingState, Screen, useService } from '../../shared/ui';

/** Holds the screens back until the session and the preferences are read. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const session = useService(SESSION);
  const preferences = useService(PREFERENCES);
  const startup = useQuery({
    queryKey: cacheKeys.startup,
    queryFn: () => Promise.all([session.load(), preferences.load()]),
  });

  if (startup.isSuccess) {
    return children;
  }
  return (
    <Screen>
      <LoadingState query={startup} />
    </Screen>
  );
}
