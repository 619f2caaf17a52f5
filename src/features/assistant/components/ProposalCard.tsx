import {
  isPriced,
  lineTotal,
  priceAt,
  type ChatMessage,
  type Proposal,
} from '@aplomb/core';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Button,
  ButtonRow,
  Caption,
  Card,
  Text,
  useFormatter,
} from '../../../shared/ui';
import {
  DraftLineSheet,
  PriceSource,
  QualityPicker,
  QuantityWorking,
} from '../../estimate';
import { useProposalCard } from '../hooks/useProposalCard';

export function ProposalCard({
  message,
  proposal,
}: {
  message: ChatMessage;
  proposal: Proposal;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const card = useProposalCard(message, proposal);
  const [isEditing, setIsEditing] = useState(false);
  const { line, isSettling } = card;

  return (
    <>
      <Card className="gap-2.5 p-4">
        <View className="gap-0.5">
          {line.room && <Caption>{line.room.name}</Caption>}
          <View className="flex-row gap-3">
            <Text weight="semibold" className="flex-1">
              {line.label}
            </Text>
            {isPriced(line) && <Amount>{format.money(lineTotal(line))}</Amount>}
          </View>
          <Text size="sm" tone="muted">
            {line.description}
          </Text>
          {line.brand ? (
            <Text size="sm" weight="medium">
              {t('estimate.brand', { brand: line.brand })}
            </Text>
          ) : null}
        </View>
        <QuantityWorking line={line} />
        {isPriced(line) && (
          <QualityPicker
            selected={line.quality}
            onSelect={card.chooseQuality}
            figureAt={quality =>
              format.unitPrice(priceAt(line, quality), line.unit)
            }
          />
        )}
        <PriceSource line={line} />
        <ButtonRow>
          <Button
            variant="secondary"
            size="sm"
            label={t('assistant.reject')}
            isDisabled={isSettling}
            onPress={card.reject}
          />
          <Button
            variant="secondary"
            size="sm"
            label={t('common.edit')}
            isDisabled={isSettling}
            onPress={() => setIsEditing(true)}
          />
          <Button
            size="sm"
            icon={Check}
            label={t('assistant.accept')}
            isDisabled={isSettling}
            onPress={card.accept}
          />
        </ButtonRow>
      </Card>
      {card.waitingCount > 1 && (
        <Button
          variant="link"
          size="sm"
          label={t('assistant.acceptAll', { count: card.waitingCount })}
          isDisabled={isSettling}
          onPress={card.acceptAll}
        />
      )}
      {isEditing && (
        <DraftLineSheet
          line={line}
          saveLabel={t('assistant.saveAndAccept')}
          onSave={card.acceptWith}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
