import type { Profile, SupportRequest, User } from '@aplomb/core';
import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { AccountGateway } from '../application/AccountGateway';

export class AccountApi implements AccountGateway {
  constructor(private readonly api: ApiClient) {}

  readProfile(): Promise<User> {
    return this.api.request({ method: 'GET', url: '/account' });
  }

  changeProfile(data: Partial<Profile>): Promise<User> {
    return this.api.request({ method: 'PATCH', url: '/account', data });
  }

  deleteAccount(): Promise<void> {
    return this.api.request({ method: 'DELETE', url: '/account' });
  }

  sendTicket(data: SupportRequest): Promise<void> {
    return this.api.request({ method: 'POST', url: '/support', data });
  }
}
