import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import type { DependencyContainer } from 'tsyringe';
import { ContainerContext } from '../../shared/ui/hooks/useService';

export function ServicesProvider({
  container,
  children,
}: PropsWithChildren<{ container: DependencyContainer }>): ReactElement {
  return (
    <ContainerContext value={container}>
      <QueryClientProvider client={container.resolve(QueryClient)}>
        {children}
      </QueryClientProvider>
    </ContainerContext>
  );
}
