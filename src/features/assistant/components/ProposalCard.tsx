import {
  GENERAL_NAME,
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
  AmountRow,
  Button,
  ButtonRow,
  Caption,
  Card,
  Text,
  useFormatter,
  useScreenFit,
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
  const { isShort } = useScreenFit();
  const card = useProposalCard(message, proposal);
  const [isEditing, setIsEditing] = useState(false);
  const { line, isSettling } = card;

  return (
    <>
      <Card className={isShort ? 'gap-2 p-3' : 'gap-2.5 p-4'}>
        <View className="-mb-4 -mt-3 min-h-11 flex-row items-center gap-2">
          <Caption numberOfLines={1} className="flex-1">
            {line.room?.name ?? GENERAL_NAME[format.language]}
          </Caption>
          {card.waitingCount > 1 && (
            <Button
              variant="link"
              size="sm"
              label={t('assistant.acceptAll', { count: card.waitingCount })}
              isDisabled={isSettling}
              onPress={card.acceptAll}
            />
          )}
        </View>
        <View className="gap-0.5">
          <AmountRow
            amount={
              isPriced(line) && <Amount>{format.money(lineTotal(line))}</Amount>
            }
          >
            <Text weight="semibold">{line.label}</Text>
          </AmountRow>
          <Text size="sm" tone="muted" numberOfLines={isShort ? 2 : undefined}>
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
            icon={isShort ? undefined : Check}
            label={t('assistant.accept')}
            isDisabled={isSettling}
            onPress={card.accept}
          />
        </ButtonRow>
      </Card>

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
