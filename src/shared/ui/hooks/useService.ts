import { createContext, useContext, useMemo } from 'react';
import type { DependencyContainer, InjectionToken } from 'tsyringe';

export const ContainerContext = createContext<DependencyContainer | undefined>(
  undefined,
);

export function useContainer(): DependencyContainer {
  const container = useContext(ContainerContext);
  if (!container) {
    throw new Error('Services are only available inside <App>.');
  }
  return container;
}

export function useService<Service>(token: InjectionToken<Service>): Service {
  const container = useContainer();
  return useMemo(() => container.resolve(token), [container, token]);
}
