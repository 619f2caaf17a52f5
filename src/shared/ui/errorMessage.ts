import type { TFunction } from 'i18next';
import { AppError } from '../application/AppError';

/** A failed mutation shows a toast, unless it has this `meta` because its screen shows the error itself. */
export const SHOWN_INLINE = { isErrorShownInline: true };

/** What happened and what to do next, in the user's language. */
export function errorMessage(error: unknown, t: TFunction): string {
  const code = error instanceof AppError ? error.code : 'unexpected';
  return t(`errors.${code}`);
}
