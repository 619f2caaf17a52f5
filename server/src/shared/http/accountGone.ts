import { ApiError } from './ApiError';

/** For an account that was deleted after its token was checked. */
export function accountGone(): ApiError {
  return new ApiError('unauthorized', 'This account no longer exists.');
}
