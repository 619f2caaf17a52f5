import { lineTotal, type Suggestion } from '@aplomb/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Button,
  joinDetails,
  Text,
  useFormatter,
} from '../../../../shared/ui';
import { LineFigures } from '../LineSources';
import { FindingCard } from './FindingCard';

interface Props {
  suggestion: Suggestion;
  onAccept: () => void;
  onDismiss: () => void;
}

export function SuggestedCard({
  suggestion: { kind, line, reason, room },
  onAccept,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <FindingCard
      caption={joinDetails(t(`estimate.checks.${kind}`), room?.name)}
      title={line.label}
      onDismiss={onDismiss}
      action={
        <Button
          variant="link"
          size="sm"
          icon={Plus}
          label={t('estimate.checks.add')}
          spokenLabel={t('estimate.checks.addNamed', { title: line.label })}
          onPress={onAccept}
        />
      }
    >
      <Text size="sm" tone="muted">
        {reason[format.language]}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-x-2">
        <LineFigures line={line} />
        <Amount size="sm">{format.money(lineTotal(line))}</Amount>
      </View>
    </FindingCard>
  );
}
