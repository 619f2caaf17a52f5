import type { ChatMessage } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, Text, useService } from '../../../shared/ui';
import { ReconsiderProposalUseCase } from '../application/ReconsiderProposalUseCase';
import { decidedProposals } from '../domain/thread';

export function DecidedProposals({
  message,
}: {
  message: ChatMessage;
}): ReactElement | null {
  const { t } = useTranslation();
  const reconsiderProposal = useService(ReconsiderProposalUseCase);
  const reconsider = useMutation({
    mutationFn: (proposalId: string) =>
      reconsiderProposal.execute(message, proposalId),
  });
  const decided = decidedProposals(message);
  if (decided.length === 0) {
    return null;
  }
  return (
    <Card className="px-4 py-2">
      {decided.map(({ proposal: { id, label }, decision }) => {
        const isAccepted = decision === 'accepted';
        return (
          <View key={id} className="flex-row items-center gap-2">
            <Icon
              icon={isAccepted ? CircleCheck : CircleX}
              tone={isAccepted ? 'success' : 'muted'}
              size={16}
            />
            <Text
              size="sm"
              tone={isAccepted ? 'default' : 'muted'}
              aria-label={t(`assistant.${decision}`, { label })}
              className={`flex-1 py-1.5 ${isAccepted ? '' : 'line-through'}`}
            >
              {label}
            </Text>
            {!isAccepted && (
              <Button
                variant="link"
                size="sm"
                label={t('assistant.reconsider')}
                onPress={() => reconsider.mutate(id)}
              />
            )}
          </View>
        );
      })}
    </Card>
  );
}
