import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { DependencyContainer } from 'tsyringe';
import { SET_ASIDE_CHANGES, SYNC_PROGRESS } from '../../../features/sync';
import {
  ACCOUNT_STORAGE,
  CONNECTION,
  PROJECT_BIN,
  RECORDS,
  SYNCHRONIZER,
} from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import { EntryStore } from '../../../shared/infrastructure/records/EntryStore';
import { LocalProjectBin } from '../../../shared/infrastructure/records/LocalProjectBin';
import { LocalRecords } from '../../../shared/infrastructure/records/LocalRecords';
import { ServerClock } from '../../../shared/infrastructure/records/ServerClock';
import { JsonStorage } from '../../../shared/infrastructure/storage/JsonStorage';
import { LocalSetAsideChanges } from '../../../shared/infrastructure/sync/LocalSetAsideChanges';
import { SyncApi } from '../../../shared/infrastructure/sync/SyncApi';
import { SyncEngine } from '../../../shared/infrastructure/sync/SyncEngine';
import { SyncScheduler } from '../../../shared/infrastructure/sync/SyncScheduler';
import { cacheKeys } from '../../../shared/ui';
import { REPORT_ERROR } from '../errorReporter';
import type { Provide } from '../Provide';

export function provideRecords(provide: Provide): void {
  provide(JsonStorage, get => new JsonStorage(get(ACCOUNT_STORAGE)));
  provide(EntryStore, get => new EntryStore(get(JsonStorage)));
  provide(ServerClock, get => new ServerClock(get(JsonStorage)));
  provide(RECORDS, get => new LocalRecords(get(EntryStore), get(ServerClock)));
  provide(
    LocalProjectBin,
    get =>
      new LocalProjectBin(get(EntryStore), get(ServerClock), get(REPORT_ERROR)),
  );
  provide(PROJECT_BIN, get => get(LocalProjectBin));
  provide(
    SyncEngine,
    get =>
      new SyncEngine(
        get(EntryStore),
        new SyncApi(get(ApiClient)),
        get(ServerClock),
        get(JsonStorage),
      ),
  );
  provide(SyncScheduler, get => new SyncScheduler(get(SyncEngine)));
  provide(SYNCHRONIZER, get => get(SyncScheduler));
  provide(SYNC_PROGRESS, get => get(SyncEngine).progress);
  provide(SET_ASIDE_CHANGES, get => new LocalSetAsideChanges(get(EntryStore)));
}

/** Keeps the screens and the server in step with the phone's records, until the function that it returns is called. */
export function startRecords(container: DependencyContainer): () => void {
  const store = container.resolve(EntryStore);
  const scheduler = container.resolve(SyncScheduler);
  const bin = container.resolve(LocalProjectBin);
  const queries = container.resolve(QueryClient);

  const stopWatchingRecords = store.subscribe((scope, digest) => {
    void queries.invalidateQueries({ queryKey: cacheKeys.scope(scope) });
    void queries.invalidateQueries({ queryKey: cacheKeys.digests });
    if (digest?.unsentCount) {
      scheduler.syncSoon();
    }
  });
  const stopWatchingNetwork = container
    .resolve(CONNECTION)
    .subscribe((now, before) => {
      if (now.isOnline && !before.isOnline) {
        scheduler.syncInBackground();
      }
    });
  // On the way to the background too, which may be the last chance for a while.
  const appState = AppState.addEventListener('change', () =>
    scheduler.syncInBackground(),
  );
  bin.start().catch(container.resolve(REPORT_ERROR));
  scheduler.syncInBackground();

  return () => {
    appState.remove();
    stopWatchingNetwork();
    stopWatchingRecords();
    scheduler.stop();
    bin.stop();
    container.resolve(ApiClient).close();
    void store.close();
  };
}
