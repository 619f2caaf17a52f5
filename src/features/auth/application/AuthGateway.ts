import type {
  ResetConfirmation,
  ResetRequest,
  Session,
  SignInRequest,
  SignUpRequest,
} from '@aplomb/core';

export interface AuthGateway {
  signIn(request: SignInRequest): Promise<Session>;
  signUp(request: SignUpRequest): Promise<Session>;
  signOut(token: string): Promise<void>;
  requestReset(request: ResetRequest): Promise<void>;
  confirmReset(confirmation: ResetConfirmation): Promise<Session>;
}
