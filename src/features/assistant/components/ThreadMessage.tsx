import type { ChatMessage } from '@aplomb/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../shared/ui';
import { waitingProposals } from '../domain/thread';
import { Bubble } from './Bubble';
import { DecidedProposals } from './DecidedProposals';
import { ProposalCard } from './ProposalCard';

function MessageWithProposals({
  message,
}: {
  message: ChatMessage;
}): ReactElement {
  const { t } = useTranslation();
  const [nextProposal] = waitingProposals(message);
  return (
    <View className="gap-3 py-1.5">
      {message.text ? <Bubble from={message.role} text={message.text} /> : null}
      {message.unreadableCount ? (
        <Notice
          message={t('common.unreadableItems', {
            count: message.unreadableCount,
          })}
        />
      ) : null}
      {message.decisions && <DecidedProposals message={message} />}
      {nextProposal && (
        <ProposalCard
          key={nextProposal.id}
          message={message}
          proposal={nextProposal}
        />
      )}
      {message.followUp && !nextProposal ? (
        <Bubble from="assistant" text={message.followUp} />
      ) : null}
    </View>
  );
}

export const ThreadMessage = memo(MessageWithProposals);
