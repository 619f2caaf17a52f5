import type { Saved } from '../../../shared/application/ports/Observed';
import type { SessionState } from '../../../shared/application/state';
import type { AuthGateway } from '../../auth';
import { forgetAccount } from './forgetAccount';
import type { LocalAccountData } from './LocalAccountData';

export class SignOutUseCase {
  constructor(
    private readonly auth: AuthGateway,
    private readonly sessionState: Saved<SessionState>,
    private readonly localData: LocalAccountData,
  ) {}

  /** Gives the number of unsent changes that kept the user signed in, or 0 once signed out. */
  async execute({
    shouldDiscardUnsent,
  }: {
    shouldDiscardUnsent: boolean;
  }): Promise<number> {
    const { session } = this.sessionState.getState();
    const unsentCount = shouldDiscardUnsent
      ? 0
      : await this.localData.sendAndCountUnsent();
    if (session && unsentCount === 0) {
      await forgetAccount(this.localData, this.sessionState);
      // Offline, the token is only forgotten here, and expires on the server.
      this.auth.signOut(session.token).catch(() => {});
    }
    return unsentCount;
  }
}
