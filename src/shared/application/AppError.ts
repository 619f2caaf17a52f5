import type { ErrorCode } from '@aplomb/core';

/** What can go wrong on the phone's own side. */
type LocalErrorCode =
  | 'offline'
  | 'unreachable'
  | 'storage_failed'
  | 'app_outdated'
  | 'too_many_lines'
  | 'changes_set_aside'
  | 'camera_refused'
  | 'camera_unavailable'
  | 'photos_refused'
  | 'pick_failed';

export type AppErrorCode = ErrorCode | LocalErrorCode;

/** A failure that the screens can explain in the user's language. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string = code,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
