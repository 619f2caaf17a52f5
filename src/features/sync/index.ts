export { SET_ASIDE_CHANGES, SYNC_PROGRESS } from './application/tokens';
export { SyncStatus } from './components/SyncStatus';
export { useFirstPull } from './hooks/useFirstPull';
export { syncStrings } from './locales/strings';
