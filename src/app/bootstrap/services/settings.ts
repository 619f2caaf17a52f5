import { AuthApi } from '../../../features/auth';
import {
  AccountApi,
  ContactSupportUseCase,
  DeleteAccountUseCase,
  SignOutUseCase,
  StoredAccountData,
  SyncProfileUseCase,
} from '../../../features/settings';
import {
  ACCOUNT_STORAGE,
  PROJECT_BIN,
  SESSION,
  SYNCHRONIZER,
  USER_FILES,
} from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import { EntryStore } from '../../../shared/infrastructure/records/EntryStore';
import type { Provide } from '../Provide';

export function provideSettings(provide: Provide): void {
  provide(AccountApi, get => new AccountApi(get(ApiClient)));
  provide(
    StoredAccountData,
    get =>
      new StoredAccountData(
        get(ACCOUNT_STORAGE),
        get(EntryStore),
        get(USER_FILES),
        get(PROJECT_BIN),
        get(SYNCHRONIZER),
        get(ApiClient),
      ),
  );
  provide(
    SignOutUseCase,
    get =>
      new SignOutUseCase(get(AuthApi), get(SESSION), get(StoredAccountData)),
  );
  provide(
    DeleteAccountUseCase,
    get =>
      new DeleteAccountUseCase(
        get(AccountApi),
        get(SESSION),
        get(StoredAccountData),
      ),
  );
  provide(
    SyncProfileUseCase,
    get => new SyncProfileUseCase(get(AccountApi), get(SESSION)),
  );
  provide(
    ContactSupportUseCase,
    get => new ContactSupportUseCase(get(AccountApi)),
  );
}
