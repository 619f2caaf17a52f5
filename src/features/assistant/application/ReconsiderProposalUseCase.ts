import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { recordDecision, type MessageAddress } from './recordDecision';

/** Puts a rejected proposal back on offer. The assistant never proposes it again by itself. */
export class ReconsiderProposalUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(message: MessageAddress, proposalId: string): Promise<void> {
    return this.records.edit(message.projectId, editor =>
      recordDecision(editor, message.id, proposalId, undefined),
    );
  }
}
