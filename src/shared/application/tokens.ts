import type { InjectionToken } from 'tsyringe';
import type { StoreApi } from 'zustand/vanilla';
import type { Device } from './ports/Device';
import type { KeyValueStorage } from './ports/KeyValueStorage';
import type { Saved } from './ports/Observed';
import type { ProjectBin } from './ports/ProjectBin';
import type { RecordRepository } from './ports/RecordRepository';
import type { Synchronizer } from './ports/Synchronizer';
import type { UserFiles } from './ports/UserFiles';
import type { Connection, Preferences, SessionState } from './state';

// A class is its own token. These name the ports, which have no value at run time.

export const DEVICE: InjectionToken<Device> = Symbol('Device');
export const SESSION: InjectionToken<Saved<SessionState>> = Symbol('Session');
export const PREFERENCES: InjectionToken<Saved<Preferences>> =
  Symbol('Preferences');
export const CONNECTION: InjectionToken<StoreApi<Connection>> =
  Symbol('Connection');

// These exist only while someone is signed in.

export const ACCOUNT_STORAGE: InjectionToken<KeyValueStorage> =
  Symbol('AccountStorage');
export const RECORDS: InjectionToken<RecordRepository> =
  Symbol('RecordRepository');
export const PROJECT_BIN: InjectionToken<ProjectBin> = Symbol('ProjectBin');
export const SYNCHRONIZER: InjectionToken<Synchronizer> =
  Symbol('Synchronizer');
export const USER_FILES: InjectionToken<UserFiles> = Symbol('UserFiles');
