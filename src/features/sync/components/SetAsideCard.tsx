import { LIMITS } from '@aplomb/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, joinDetails, Text } from '../../../shared/ui';
import { nameOf, reasonOf } from '../domain/describeChange';
import type { ListedChange } from '../hooks/useSetAsideSheet';

interface Props {
  change: ListedChange;
  onDiscard?: () => void;
}

export function SetAsideCard({
  change: { record, refusal, projectName },
  onDiscard,
}: Props): ReactElement {
  const { t } = useTranslation();
  const kind = t(`sync.kinds.${record.type}`);
  const name = nameOf(record) ?? kind;
  return (
    <Card className="flex-row items-center gap-1 py-3 pl-4 pr-2">
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text size="sm" tone="muted">
          {joinDetails(kind, projectName)}
        </Text>
        <Text size="sm" tone="warning">
          {t(`sync.reasons.${reasonOf(refusal)}`, {
            maxLines: LIMITS.linesPerProject,
          })}
        </Text>
      </View>
      {onDiscard && (
        <IconButton
          icon={Trash}
          tone="muted"
          label={t('sync.discardOne', { name })}
          onPress={onDiscard}
        />
      )}
    </Card>
  );
}
