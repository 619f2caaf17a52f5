import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { sqlStateOf } from '../database/openDatabase';
import { accountGone } from './accountGone';
import { ApiError } from './ApiError';

const NUL_IN_TEXT = '22021';
/** Every foreign key is to a user. */
const FOREIGN_KEY_VIOLATION = '23503';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (sqlStateOf(error) === NUL_IN_TEXT) {
    return new ApiError('invalid_request', 'A value holds a NUL character.');
  }
  if (sqlStateOf(error) === FOREIGN_KEY_VIOLATION) {
    return accountGone();
  }
  if (error.statusCode === 413) {
    return new ApiError('too_large', error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Something went wrong on the server.');
}

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = toApiError(error);
  if (apiError.code === 'internal_error') {
    request.log.error({ err: error }, 'request failed');
  }
  return reply.code(apiError.statusCode).send(apiError.toReply());
}
