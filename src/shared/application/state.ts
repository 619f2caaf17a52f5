import type { Language, Session, UnitSystem } from '@aplomb/core';

export interface SessionState {
  session?: Session;
  /** Set when the server ended the session, so that Sign in can say so. */
  expiredEmail?: string;
}

export interface Preferences {
  language: Language | 'system';
  unitSystem: UnitSystem;
  appearance: 'system' | 'light' | 'dark';
}

export interface Connection {
  isOnline: boolean;
  /** Whether the last call got an answer. */
  isServerReachable: boolean;
}
