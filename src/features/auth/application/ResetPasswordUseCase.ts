import type { ResetConfirmation, ResetRequest } from '@aplomb/core';
import type { Saved } from '../../../shared/application/ports/Observed';
import type { SessionState } from '../../../shared/application/state';
import type { AuthGateway } from './AuthGateway';

export class ResetPasswordUseCase {
  constructor(
    private readonly auth: AuthGateway,
    private readonly sessionState: Saved<SessionState>,
  ) {}

  requestCode(request: ResetRequest): Promise<void> {
    return this.auth.requestReset(request);
  }

  async execute(confirmation: ResetConfirmation): Promise<void> {
    const session = await this.auth.confirmReset(confirmation);
    await this.sessionState.save({ session, expiredEmail: undefined });
  }
}
