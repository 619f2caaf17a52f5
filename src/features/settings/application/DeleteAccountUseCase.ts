import type { Saved } from '../../../shared/application/ports/Observed';
import type { SessionState } from '../../../shared/application/state';
import type { AccountGateway } from './AccountGateway';
import { forgetAccount } from './forgetAccount';
import type { LocalAccountData } from './LocalAccountData';

export class DeleteAccountUseCase {
  constructor(
    private readonly account: AccountGateway,
    private readonly sessionState: Saved<SessionState>,
    private readonly localData: LocalAccountData,
  ) {}

  async execute(): Promise<void> {
    await this.account.deleteAccount();
    await forgetAccount(this.localData, this.sessionState);
  }
}
