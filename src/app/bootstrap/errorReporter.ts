import type { i18n } from 'i18next';
import type { InjectionToken } from 'tsyringe';
import type { StoreApi } from 'zustand/vanilla';
import { hasErrorCode } from '../../shared/application/AppError';
import { errorMessage } from '../../shared/ui';
import type { Toast } from '../../shared/ui/toasts';

export type ReportError = (error: unknown) => void;

export const REPORT_ERROR: InjectionToken<ReportError> = Symbol('ReportError');

/** Shows a failure that no screen shows itself. */
export function createErrorReporter(
  toasts: StoreApi<{ toast?: Toast }>,
  translator: i18n,
): ReportError {
  return error => {
    // Sign in already explains an ended session.
    if (!hasErrorCode(error, 'unauthorized')) {
      toasts.setState({
        toast: { message: errorMessage(error, translator.t) },
      });
    }
  };
}
