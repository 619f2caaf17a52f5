import type { DependencyContainer, InjectionToken } from 'tsyringe';
import type { FileFolder } from '../../../shared/application/ports/FileFolder';
import {
  CONNECTION,
  DEVICE,
  RECORDS,
  SESSION,
  SYNCHRONIZER,
  USER_FILES,
} from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import { FileCourier } from '../../../shared/infrastructure/files/FileCourier';
import { FileOutbox } from '../../../shared/infrastructure/files/FileOutbox';
import { FilesApi } from '../../../shared/infrastructure/files/FilesApi';
import { LocalUserFiles } from '../../../shared/infrastructure/files/LocalUserFiles';
import { EntryStore } from '../../../shared/infrastructure/records/EntryStore';
import { JsonStorage } from '../../../shared/infrastructure/storage/JsonStorage';
import { REPORT_ERROR } from '../errorReporter';
import type { Provide } from '../Provide';

const ACCOUNT_FOLDER: InjectionToken<FileFolder> = Symbol('AccountFolder');

export function provideFiles(provide: Provide): void {
  provide(ACCOUNT_FOLDER, get =>
    get(DEVICE).openFolder(`files-${get(SESSION).getState().session?.user.id}`),
  );
  provide(FilesApi, get => new FilesApi(get(ApiClient), get(ACCOUNT_FOLDER)));
  provide(FileOutbox, get => new FileOutbox(get(JsonStorage)));
  provide(
    FileCourier,
    get =>
      new FileCourier(
        get(FileOutbox),
        get(FilesApi),
        get(RECORDS),
        get(SYNCHRONIZER),
      ),
  );
  provide(
    LocalUserFiles,
    get =>
      new LocalUserFiles(
        get(ACCOUNT_FOLDER),
        get(FilesApi),
        get(FileOutbox),
        get(FileCourier),
        get(RECORDS),
        get(DEVICE).shareSheet,
      ),
  );
  provide(USER_FILES, get => get(LocalUserFiles));
}

/** Sends what is waiting and clears up after purged projects, until the function that it returns is called. */
export function startFiles(container: DependencyContainer): () => void {
  const files = container.resolve(LocalUserFiles);
  const reportError = container.resolve(REPORT_ERROR);

  const stopWatchingPurges = container
    .resolve(EntryStore)
    .subscribe((scope, digest) => {
      if (!digest) {
        files.forgetProject(scope).catch(reportError);
      }
    });
  const stopWatchingNetwork = container
    .resolve(CONNECTION)
    .subscribe((now, before) => {
      if (now.isOnline && !before.isOnline) {
        files.sendWaiting().catch(reportError);
      }
    });
  files.sendWaiting().catch(reportError);

  return () => {
    stopWatchingNetwork();
    stopWatchingPurges();
    container.resolve(FileCourier).stop();
  };
}
