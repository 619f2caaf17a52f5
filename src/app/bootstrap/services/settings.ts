import { AccountApi, SignOutUseCase } from '../../../features/settings';
import {
  ACCOUNT_STORAGE,
  PROJECT_BIN,
  RECORDS,
  SESSION,
  SYNCHRONIZER,
} from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import { EntryStore } from '../../../shared/infrastructure/records/EntryStore';
import type { Provide } from '../Provide';

export function provideSettings(provide: Provide): void {
  provide(AccountApi, get => new AccountApi(get(ApiClient)));
  provide(SignOutUseCase, get => {
    const eraseLocalData = async (): Promise<void> => {
      await get(EntryStore).close();
      await get(ACCOUNT_STORAGE).clear();
    };
    return new SignOutUseCase(
      get(AccountApi),
      get(SESSION),
      get(RECORDS),
      get(PROJECT_BIN),
      get(SYNCHRONIZER),
      eraseLocalData,
    );
  });
}
