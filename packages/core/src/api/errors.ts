import { z } from 'zod';

/** Every refusal of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_record: 400,
  invalid_reset_code: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  not_found: 404,
  unknown_project: 404,
  email_taken: 409,
  clock_ahead: 409,
  epoch_changed: 409,
  not_approved: 409,
  project_purged: 410,
  too_large: 413,
  unsupported_file: 415,
  limit_reached: 422,
  too_many_pages: 422,
  too_many_pixels: 422,
  too_many_wishes: 422,
  damaged_file: 422,
  password_protected: 422,
  not_a_certificate: 422,
  unreadable_document: 422,
  rate_limited: 429,
  too_many_renders: 429,
  internal_error: 500,
  ai_failed: 502,
  ai_unavailable: 503,
  ai_timeout: 504,
  timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Comes with `clock_ahead`. */
  serverTime: z.string().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
