import { ApiError } from '../http/ApiError';

/** Turns a failure of PDF.js into the refusal that names its cause. */
export function refusePdf(error: Error): never {
  throw error.name === 'PasswordException'
    ? new ApiError('password_protected', 'This PDF needs a password.')
    : new ApiError('damaged_file', 'This PDF is damaged.');
}
