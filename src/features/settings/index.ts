export { SignOutUseCase } from './application/SignOutUseCase';
export { AccountApi } from './infrastructure/AccountApi';
export { settingsStrings } from './locales/strings';
export { SettingsScreen } from './screens/SettingsScreen';
