import type { SignUpRequest } from '@aplomb/core';
import type { Saved } from '../../../shared/application/ports/Observed';
import type { SessionState } from '../../../shared/application/state';
import type { AuthGateway } from './AuthGateway';

export class SignUpUseCase {
  constructor(
    private readonly auth: AuthGateway,
    private readonly sessionState: Saved<SessionState>,
  ) {}

  async execute(request: SignUpRequest): Promise<void> {
    const session = await this.auth.signUp(request);
    await this.sessionState.save({ session, expiredEmail: undefined });
  }
}
