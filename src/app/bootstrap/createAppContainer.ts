import { QueryClient } from '@tanstack/react-query';
import {
  container as globalContainer,
  type DependencyContainer,
} from 'tsyringe';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../../shared/application/ports/Device';
import type { Connection, Preferences } from '../../shared/application/state';
import {
  CONNECTION,
  DEVICE,
  PREFERENCES,
  SESSION,
} from '../../shared/application/tokens';
import { ApiClient } from '../../shared/infrastructure/api/ApiClient';
import { savedValue } from '../../shared/infrastructure/storage/savedValue';
import { TOASTS } from '../../shared/ui/toasts';
import { createQueryClient } from './createQueryClient';
import { createErrorReporter, REPORT_ERROR } from './errorReporter';
import { createI18n, I18N } from './i18n';
import { provideIn, type Provide } from './Provide';
import { provideAuth } from './services/auth';

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  unitSystem: 'metric',
  appearance: 'system',
};

export function provideAppServices(provide: Provide, device: Device): void {
  const storage = device.openStorage('aplomb');
  provide(DEVICE, () => device);
  provide(SESSION, () => savedValue(storage, 'session', {}));
  provide(PREFERENCES, () =>
    savedValue(storage, 'preferences', DEFAULT_PREFERENCES),
  );
  provide(CONNECTION, () =>
    createStore<Connection>(() => ({
      isOnline: true,
      isServerReachable: true,
    })),
  );
  provide(I18N, createI18n);
  provide(TOASTS, () => createStore(() => ({})));
  provide(REPORT_ERROR, get => createErrorReporter(get(TOASTS), get(I18N)));
  provide(QueryClient, get => createQueryClient(get(REPORT_ERROR)));
  provide(
    ApiClient,
    get =>
      new ApiClient({ baseUrl: device.apiUrl, connection: get(CONNECTION) }),
  );
  provideAuth(provide);
}

/** The services that exist whether or not someone is signed in. */
export function createAppContainer(device: Device): DependencyContainer {
  const container = globalContainer.createChildContainer();
  provideAppServices(provideIn(container), device);
  return container;
}
