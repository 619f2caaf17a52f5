import type { SignInRequest } from '@aplomb/core';
import type { Saved } from '../../../shared/application/ports/Observed';
import type { SessionState } from '../../../shared/application/state';
import type { AuthGateway } from './AuthGateway';

export class SignInUseCase {
  constructor(
    private readonly auth: AuthGateway,
    private readonly sessionState: Saved<SessionState>,
  ) {}

  async execute(request: SignInRequest): Promise<void> {
    const session = await this.auth.signIn(request);
    await this.sessionState.save({ session, expiredEmail: undefined });
  }
}
