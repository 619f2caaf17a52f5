import type { Saved } from '../../../shared/application/ports/Observed';
import type { ProjectBin } from '../../../shared/application/ports/ProjectBin';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { Synchronizer } from '../../../shared/application/ports/Synchronizer';
import type { SessionState } from '../../../shared/application/state';
import type { AccountGateway } from './AccountGateway';

export class SignOutUseCase {
  constructor(
    private readonly account: AccountGateway,
    private readonly sessionState: Saved<SessionState>,
    private readonly records: RecordRepository,
    private readonly bin: ProjectBin,
    private readonly synchronizer: Synchronizer,
    private readonly eraseLocalData: () => Promise<void>,
  ) {}

  /** Gives the number of unsent changes that kept the user signed in, or 0 once signed out. */
  async execute({
    shouldDiscardUnsent,
  }: {
    shouldDiscardUnsent: boolean;
  }): Promise<number> {
    const unsentCount = shouldDiscardUnsent
      ? 0
      : await this.pushAndCountUnsent();
    if (unsentCount > 0) {
      return unsentCount;
    }
    await this.eraseLocalData();
    // Offline, the token is only forgotten here, and expires on the server.
    await this.account.signOut().catch(() => {});
    await this.sessionState.save({
      session: undefined,
      expiredEmail: undefined,
    });
    return 0;
  }

  private async pushAndCountUnsent(): Promise<number> {
    await this.bin.empty();
    // A failed push shows in the count.
    await this.synchronizer.syncNow().catch(() => {});
    const digests = [...(await this.records.digests()).values()];
    return digests.reduce(
      (count, digest) => count + digest.unsentCount + digest.setAsideCount,
      0,
    );
  }
}
