import type { Profile } from '@aplomb/core';
import { Mutex } from 'async-mutex';
import type { Saved } from '../../../shared/application/ports/Observed';
import type { SessionState } from '../../../shared/application/state';
import type { AccountGateway } from './AccountGateway';

/** Sends the changes, if there are any, and adopts the profile that the server holds. */
export class SyncProfileUseCase {
  /** Keeps a slow read from undoing a later change. */
  private readonly lock = new Mutex();

  constructor(
    private readonly account: AccountGateway,
    private readonly sessionState: Saved<SessionState>,
  ) {}

  execute(changes: Partial<Profile> = {}): Promise<void> {
    return this.lock.runExclusive(async () => {
      const user =
        Object.keys(changes).length > 0
          ? await this.account.changeProfile(changes)
          : await this.account.readProfile();
      const { session } = this.sessionState.getState();
      if (session?.user.id === user.id) {
        await this.sessionState.save({ session: { ...session, user } });
      }
    });
  }
}
