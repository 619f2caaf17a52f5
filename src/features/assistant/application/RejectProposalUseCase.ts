import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { recordDecision, type MessageAddress } from './recordDecision';

export class RejectProposalUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(message: MessageAddress, proposalId: string): Promise<void> {
    return this.records.edit(message.projectId, editor =>
      recordDecision(editor, message.id, proposalId, 'rejected'),
    );
  }
}
