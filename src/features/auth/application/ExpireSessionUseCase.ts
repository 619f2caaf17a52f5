import type { Saved } from '../../../shared/application/ports/Observed';
import type { SessionState } from '../../../shared/application/state';

/** Answers a 401. Only the token goes: unsent edits wait for the same user to return. */
export class ExpireSessionUseCase {
  constructor(private readonly sessionState: Saved<SessionState>) {}

  async execute(refusedToken: string): Promise<void> {
    const { session } = this.sessionState.getState();
    if (session?.token === refusedToken) {
      await this.sessionState.save({
        session: undefined,
        expiredEmail: session.user.email,
      });
    }
  }
}
