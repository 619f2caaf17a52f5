import { ApiError } from '../../shared/http/ApiError';

export function notACertificate(): ApiError {
  return new ApiError(
    'not_a_certificate',
    'No energy performance certificate was found in this PDF.',
  );
}

export function noLabel(): ApiError {
  return new ApiError(
    'unreadable_document',
    'No label from A to G could be read in this certificate.',
  );
}
