import { AppError } from '../../application/AppError';
import type { Scope } from '../../application/ports/RecordRepository';
import type { JsonStorage } from '../storage/JsonStorage';

/** Raise this with any change that older data does not fit, and convert that data in `prepareFormat`. */
const FORMAT_VERSION = 1;

export const CURSOR_KEY = 'cursor';
export const HAS_PULLED_KEY = 'hasPulled';
export const CLOCK_OFFSET_KEY = 'clockOffsetMs';

export function entryKey(scope: Scope, id: string): string {
  return `record/${scope}/${id}`;
}

export function digestKey(scope: Scope): string {
  return `digest/${scope}`;
}

export function isEntryKey(key: string): boolean {
  return key.startsWith('record/');
}

export function isDigestKey(key: string): boolean {
  return key.startsWith('digest/');
}

export function scopeOfKey(key: string): Scope {
  return key.split('/')[1] ?? '';
}

/** Marks new storage with its format, and leaves alone what a later release wrote. */
export async function prepareFormat(storage: JsonStorage): Promise<void> {
  const version = await storage.read<number>('formatVersion');
  if (version === undefined) {
    await storage.write({ formatVersion: FORMAT_VERSION });
  } else if (version > FORMAT_VERSION) {
    throw new AppError('app_outdated');
  }
}
