import isEqual from 'fast-deep-equal';

/** The fields of `after` that differ. Saving only these keeps what a pull changed while a form was open. */
export function changedFields<Fields extends object>(
  before: Fields,
  after: Partial<Fields>,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in after) {
    if (!isEqual(before[field], after[field])) {
      changes[field] = after[field];
    }
  }
  return changes;
}
