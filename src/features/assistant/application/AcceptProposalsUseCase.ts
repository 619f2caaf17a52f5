import type { Language, Proposal } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { addLines } from '../../estimate';
import { recordDecision, type MessageAddress } from './recordDecision';

export class AcceptProposalsUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(
    message: MessageAddress,
    proposals: Proposal[],
    language: Language,
  ): Promise<void> {
    return this.records.edit(message.projectId, editor => {
      addLines(
        editor,
        proposals.map(({ id, room, ...line }) => ({ id, room, line })),
        language,
      );
      proposals.forEach(proposal =>
        recordDecision(editor, message.id, proposal.id, 'accepted'),
      );
    });
  }
}
