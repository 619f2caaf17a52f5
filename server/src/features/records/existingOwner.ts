import { ApiError } from '../../shared/http/ApiError';

/** The owner's row. The account may have been deleted since its token was checked. */
export function existingOwner<Row>([owner]: Row[]): Row {
  if (!owner) {
    throw new ApiError('unauthorized', 'This account no longer exists.');
  }
  return owner;
}
