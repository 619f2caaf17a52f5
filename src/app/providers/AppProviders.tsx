import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import type { DependencyContainer } from 'tsyringe';
import { CONNECTION, DEVICE } from '../../shared/application/tokens';
import { LocaleProvider } from './LocaleProvider';
import { ServicesProvider } from './ServicesProvider';
import { StartupGate } from './StartupGate';
import { ThemeProvider } from './ThemeProvider';
import { ToastHost } from './ToastHost';

export function AppProviders({
  container,
  children,
}: PropsWithChildren<{ container: DependencyContainer }>): ReactElement {
  useEffect(() => {
    const connection = container.resolve(CONNECTION);
    return container
      .resolve(DEVICE)
      .network.watch(isOnline => connection.setState({ isOnline }));
  }, [container]);

  return (
    <ServicesProvider container={container}>
      <LocaleProvider>
        <ThemeProvider>
          <StartupGate>{children}</StartupGate>
          <ToastHost />
        </ThemeProvider>
      </LocaleProvider>
    </ServicesProvider>
  );
}
