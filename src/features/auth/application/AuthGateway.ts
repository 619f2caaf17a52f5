import type { Session, SignInRequest, SignUpRequest } from '@aplomb/core';

export interface AuthGateway {
  signIn(request: SignInRequest): Promise<Session>;
  signUp(request: SignUpRequest): Promise<Session>;
}
