import type { Session, SignInRequest, SignUpRequest } from '@aplomb/core';
import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { AuthGateway } from '../application/AuthGateway';

export class AuthApi implements AuthGateway {
  constructor(private readonly api: ApiClient) {}

  signIn(data: SignInRequest): Promise<Session> {
    return this.api.request({ method: 'POST', url: '/auth/signin', data });
  }

  signUp(data: SignUpRequest): Promise<Session> {
    return this.api.request({ method: 'POST', url: '/auth/signup', data });
  }
}
