import type { SupportRequest } from '@aplomb/core';
import { v5 as idFromText } from 'uuid';
import type { AccountGateway } from './AccountGateway';

export class ContactSupportUseCase {
  constructor(private readonly account: AccountGateway) {}

  /** A Retry repeats the ticket's id. Edited text gets another, since the first try may have arrived. */
  execute(
    draftId: string,
    { subject, message }: SupportRequest,
  ): Promise<void> {
    const id = idFromText(JSON.stringify([subject, message]), draftId);
    return this.account.sendTicket({ id, subject, message });
  }
}
