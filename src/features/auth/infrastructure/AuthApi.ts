import type {
  ResetConfirmation,
  ResetRequest,
  Session,
  SignInRequest,
  SignUpRequest,
} from '@aplomb/core';
import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { AuthGateway } from '../application/AuthGateway';

/** Its client belongs to no session, so a sign-out can finish after the session's own client has closed. */
export class AuthApi implements AuthGateway {
  constructor(private readonly api: ApiClient) {}

  signIn(data: SignInRequest): Promise<Session> {
    return this.api.request({ method: 'POST', url: '/auth/signin', data });
  }

  signUp(data: SignUpRequest): Promise<Session> {
    return this.api.request({ method: 'POST', url: '/auth/signup', data });
  }

  signOut(token: string): Promise<void> {
    return this.api.request({
      method: 'POST',
      url: '/auth/signout',
      headers: { Authorization: `Bearer ${token}` },
      data: {},
    });
  }

  requestReset(data: ResetRequest): Promise<void> {
    return this.api.request({ method: 'POST', url: '/auth/reset', data });
  }

  confirmReset(data: ResetConfirmation): Promise<Session> {
    return this.api.request({
      method: 'POST',
      url: '/auth/reset/confirm',
      data,
    });
  }
}
