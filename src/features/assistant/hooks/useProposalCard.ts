import {
  qualityChange,
  type ChatMessage,
  type LineDraft,
  type Proposal,
  type Quality,
} from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useFormatter, useService } from '../../../shared/ui';
import { AcceptProposalsUseCase } from '../application/AcceptProposalsUseCase';
import { RejectProposalUseCase } from '../application/RejectProposalUseCase';
import { waitingProposals } from '../domain/thread';

/** The next card takes the last one's place, where the second half of a double tap would accept it unseen. */
const DOUBLE_TAP_MS = 350;

interface ProposalViewModel {
  /** The proposal at the quality that the user picked. */
  line: Proposal;
  isSettling: boolean;
  waitingCount: number;
  chooseQuality: (quality: Quality) => void;
  accept: () => void;
  acceptAll: () => void;
  acceptWith: (changes: Partial<LineDraft>) => Promise<void>;
  reject: () => void;
}

export function useProposalCard(
  message: ChatMessage,
  proposal: Proposal,
): ProposalViewModel {
  const { language } = useFormatter();
  const acceptProposals = useService(AcceptProposalsUseCase);
  const rejectProposal = useService(RejectProposalUseCase);
  const [line, setLine] = useState(proposal);
  const [isSettling, setIsSettling] = useState(message.decisions !== undefined);
  const acceptance = useMutation({
    mutationFn: (proposals: Proposal[]) =>
      acceptProposals.execute(message, proposals, language),
  });
  const rejection = useMutation({
    mutationFn: () => rejectProposal.execute(message, proposal.id),
  });
  const others = waitingProposals(message).filter(
    ({ id }) => id !== proposal.id,
  );

  useEffect(() => {
    const timer = setTimeout(() => setIsSettling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return {
    line,
    isSettling,
    waitingCount: others.length + 1,
    chooseQuality: quality =>
      setLine({ ...line, ...qualityChange(line, quality) }),
    accept: () => acceptance.mutate([line]),
    acceptAll: () => acceptance.mutate([line, ...others]),
    acceptWith: changes =>
      acceptProposals.execute(message, [{ ...line, ...changes }], language),
    reject: rejection.mutate,
  };
}
