import type { ChatMessage, Decision, LineItem, Proposal } from '@aplomb/core';

export function inThreadOrder(messages: ChatMessage[]): ChatMessage[] {
  return [...messages].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
}

/** The proposals of a message that are neither accepted nor rejected. */
export function waitingProposals(message: ChatMessage): Proposal[] {
  return (message.proposedItems ?? []).filter(
    proposal => !message.decisions?.[proposal.id],
  );
}

export function decidedProposals(
  message: ChatMessage,
): { proposal: Proposal; decision: Decision }[] {
  return (message.proposedItems ?? []).flatMap(proposal => {
    const decision = message.decisions?.[proposal.id];
    return decision ? [{ proposal, decision }] : [];
  });
}

/** The estimate's lines that came from this thread, as they now stand. */
export function acceptedLines(
  messages: ChatMessage[],
  lines: LineItem[],
): LineItem[] {
  const proposalIds = new Set(
    messages
      .flatMap(message => message.proposedItems ?? [])
      .map(proposal => proposal.id),
  );
  return lines.filter(line => proposalIds.has(line.id));
}
