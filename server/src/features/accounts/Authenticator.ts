import type { Session, SignInRequest, SignUpRequest, User } from '@aplomb/core';

/** Decides who a caller is. */
export interface Authenticator {
  signUp(request: SignUpRequest): Promise<Session>;
  signIn(request: SignInRequest): Promise<Session>;
  findUser(token: string): Promise<User | undefined>;
  signOut(token: string): Promise<void>;
}
