import { ERROR_STATUSES, type ErrorCode, type ErrorReply } from '@aplomb/core';

/** A refusal whose message is safe to send to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    private readonly details: Pick<ErrorReply, 'serverTime'> = {},
  ) {
    super(message);
  }

  get statusCode(): number {
    return ERROR_STATUSES[this.code];
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, ...this.details };
  }
}
