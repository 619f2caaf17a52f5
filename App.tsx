import 'reflect-metadata';
import { useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createAppContainer } from './src/app/bootstrap/createAppContainer';
import { RootNavigator } from './src/app/navigation/RootNavigator';
import { AppProviders } from './src/app/providers/AppProviders';
import type { Device } from './src/shared/application/ports/Device';

export function App({ device }: { device: Device }): ReactElement {
  const [container] = useState(() => createAppContainer(device));
  return (
    <SafeAreaProvider initialMetrics={device.initialSafeArea}>
      <AppProviders container={container}>
        <RootNavigator />
      </AppProviders>
    </SafeAreaProvider>
  );
}
