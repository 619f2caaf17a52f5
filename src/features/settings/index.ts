export { ContactSupportUseCase } from './application/ContactSupportUseCase';
export { DeleteAccountUseCase } from './application/DeleteAccountUseCase';
export { SignOutUseCase } from './application/SignOutUseCase';
export { SyncProfileUseCase } from './application/SyncProfileUseCase';
export { AccountApi } from './infrastructure/AccountApi';
export { StoredAccountData } from './infrastructure/StoredAccountData';
export { settingsStrings } from './locales/strings';
export { SettingsScreen } from './screens/SettingsScreen';
