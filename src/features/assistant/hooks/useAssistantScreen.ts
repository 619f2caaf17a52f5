import {
  computeTotals,
  inOrder,
  isPriced,
  type ChatMessage,
  type EstimateTotals,
  type LineItem,
  type Priced,
  type Project,
} from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { hasErrorCode } from '../../../shared/application/AppError';
import {
  useAppNavigation,
  useIsConnected,
  useOpenProject,
  useProjectRecords,
  useService,
  type ChatSeed,
} from '../../../shared/ui';
import { FinishEstimateUseCase } from '../../../shared/application/FinishEstimateUseCase';
import { acceptedLines, inThreadOrder } from '../domain/thread';
import { useConversation, type Conversation } from './useConversation';

export interface Accepted {
  lines: Priced<LineItem>[];
  totals: EstimateTotals;
}

export interface AssistantViewModel extends Conversation {
  project: Project;
  newestFirst: ChatMessage[];
  accepted: Accepted;
  isSendingDisabled: boolean;
  isAiUnavailable: boolean;
  finish: () => void;
}

export function useAssistantScreen(seed?: ChatSeed): AssistantViewModel {
  const navigation = useAppNavigation();
  const finishEstimate = useService(FinishEstimateUseCase);
  const isConnected = useIsConnected();
  const project = useOpenProject();
  const messages = useProjectRecords('chatMessage');
  const allLines = useProjectRecords('lineItem');
  const conversation = useConversation(project.id, seed);
  const lines = inOrder(acceptedLines(messages, allLines)).filter(isPriced);
  const finishing = useMutation({
    mutationFn: () => finishEstimate.execute(project.id),
    onSuccess: () => navigation.navigate('Estimate', { projectId: project.id }),
  });

  return {
    ...conversation,
    project,
    newestFirst: useMemo(() => inThreadOrder(messages).reverse(), [messages]),
    accepted: { lines, totals: computeTotals(lines) },
    isSendingDisabled: !isConnected || conversation.isWaiting,
    isAiUnavailable: hasErrorCode(conversation.error, 'ai_unavailable'),
    finish: finishing.mutate,
  };
}
