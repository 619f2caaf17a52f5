import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { AccountGateway } from '../application/AccountGateway';

export class AccountApi implements AccountGateway {
  constructor(private readonly api: ApiClient) {}

  signOut(): Promise<void> {
    return this.api.request({ method: 'POST', url: '/auth/signout', data: {} });
  }
}
