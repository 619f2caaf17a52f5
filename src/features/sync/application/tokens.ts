import type { InjectionToken } from 'tsyringe';
import type { Observed } from '../../../shared/application/ports/Observed';
import type {
  SetAsideChanges,
  SyncProgress,
} from '../../../shared/application/ports/Synchronizer';

export const SYNC_PROGRESS: InjectionToken<Observed<SyncProgress>> =
  Symbol('SyncProgress');
export const SET_ASIDE_CHANGES: InjectionToken<SetAsideChanges> =
  Symbol('SetAsideChanges');
