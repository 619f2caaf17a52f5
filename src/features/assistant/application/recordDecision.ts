import type { ChatMessage, Decision } from '@aplomb/core';
import type { RecordEditor } from '../../../shared/application/ports/RecordRepository';

export type MessageAddress = Pick<ChatMessage, 'id' | 'projectId'>;

export function recordDecision(
  editor: RecordEditor,
  messageId: string,
  proposalId: string,
  decision: Decision | undefined,
): void {
  const decisions = { ...editor.find('chatMessage', messageId)?.decisions };
  if (decision) {
    decisions[proposalId] = decision;
  } else {
    delete decisions[proposalId];
  }
  editor.change('chatMessage', messageId, { decisions });
}
