import { accountGone } from '../../shared/http/accountGone';

/** The owner's row. The account may have been deleted since its token was checked. */
export function existingOwner<Row>([owner]: Row[]): Row {
  if (!owner) {
    throw accountGone();
  }
  return owner;
}
