import { QueryClient } from '@tanstack/react-query';
import type { DependencyContainer } from 'tsyringe';
import { ExpireSessionUseCase } from '../../features/auth';
import {
  ACCOUNT_STORAGE,
  CONNECTION,
  DEVICE,
} from '../../shared/application/tokens';
import { ApiClient } from '../../shared/infrastructure/api/ApiClient';
import { createQueryClient } from './createQueryClient';
import { REPORT_ERROR } from './errorReporter';
import { provideIn, type Provide } from './Provide';
import { provideAssistant } from './services/assistant';
import { provideEstimate } from './services/estimate';
import { provideProjects } from './services/projects';
import { provideRecords } from './services/records';
import { providePrices } from './services/prices';
import { provideExport } from './services/export';
import { provideCertificate } from './services/certificate';
import { provideVisualize } from './services/visualize';
import { providePlans } from './services/plans';
import { provideOffers } from './services/offers';
import { provideFiles } from './services/files';
import { provideSettings } from './services/settings';

export function provideAccountServices(
  provide: Provide,
  userId: string,
  token: string,
): void {
  provide(ACCOUNT_STORAGE, get => get(DEVICE).openStorage(`aplomb-${userId}`));
  provide(QueryClient, get => createQueryClient(get(REPORT_ERROR)));
  provide(
    ApiClient,
    get =>
      new ApiClient({
        baseUrl: get(DEVICE).apiUrl,
        connection: get(CONNECTION),
        token,
        onUnauthorized: () =>
          get(ExpireSessionUseCase).execute(token).catch(get(REPORT_ERROR)),
      }),
  );
  provideRecords(provide);
  provideProjects(provide);
  provideEstimate(provide);
  provideAssistant(provide);
  providePrices(provide);
  provideExport(provide);
  provideCertificate(provide);
  provideVisualize(provide);
  providePlans(provide);
  provideOffers(provide);
  provideFiles(provide);
  provideSettings(provide);
}

/** The services of one session. Storage, cache and token are its own, so nothing passes between accounts. */
export function createAccountContainer(
  appContainer: DependencyContainer,
  userId: string,
  token: string,
): DependencyContainer {
  const container = appContainer.createChildContainer();
  provideAccountServices(provideIn(container), userId, token);
  return container;
}
