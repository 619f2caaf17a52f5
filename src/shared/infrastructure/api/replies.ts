import { ERROR_STATUSES, errorReplySchema, type ErrorCode } from '@aplomb/core';
import { AxiosError } from 'axios';
import { AppError, type AppErrorCode } from '../../application/AppError';

const TIMEOUT_CODES: (string | undefined)[] = [
  AxiosError.ECONNABORTED,
  AxiosError.ETIMEDOUT,
];
const DOWNLOAD_REFUSALS: ErrorCode[] = [
  'unauthorized',
  'not_found',
  'rate_limited',
  'internal_error',
];

function isErrorCode(code: string): code is ErrorCode {
  return code in ERROR_STATUSES;
}

/** A page that is not JSON comes from something in between: a Wi-Fi portal, or a proxy with a size limit. */
export function readReply(body: string, status?: number): unknown {
  if (status === ERROR_STATUSES.too_large) {
    throw new AppError('too_large');
  }
  try {
    return body === '' ? undefined : JSON.parse(body);
  } catch {
    throw new AppError('unreachable');
  }
}

export function toAppError(
  error: AxiosError,
  timeoutCode: AppErrorCode,
): AppError {
  const refusal = errorReplySchema.safeParse(error.response?.data).data;
  if (refusal) {
    return new AppError(
      isErrorCode(refusal.code) ? refusal.code : 'internal_error',
      refusal.message,
    );
  }
  return new AppError(
    TIMEOUT_CODES.includes(error.code) ? timeoutCode : 'unreachable',
  );
}

/** A download that fails gives a status, and no body to read. */
export function downloadError(status: number): AppError {
  return new AppError(
    DOWNLOAD_REFUSALS.find(code => ERROR_STATUSES[code] === status) ??
      'unreachable',
  );
}
