import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Caption,
  IconButton,
  Text,
  useFormatter,
} from '../../../shared/ui';
import type { ZoneToDelete } from '../hooks/useZoneDeletion';

interface Props {
  name: string;
  subtotal: number;
}

interface SectionProps extends Props {
  zoneId?: string;
  onDelete: (zone: ZoneToDelete) => void;
}

function SectionHeading({
  name,
  subtotal,
  zoneId,
  onDelete,
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <View className="mt-1 min-h-11 flex-row items-center gap-3">
      <Caption className="flex-1">{name}</Caption>
      <Amount size="xs" tone="muted">
        {format.money(subtotal)}
      </Amount>
      {zoneId ? (
        <View className="-mx-3">
          <IconButton
            icon={Trash}
            iconSize={16}
            tone="muted"
            label={t('estimate.deleteZone.action', { name })}
            onPress={() => onDelete({ zoneId, name })}
          />
        </View>
      ) : null}
    </View>
  );
}

function GroupHeading({
  name,
  subtotal,
  isFirst,
}: Props & { isFirst: boolean }): ReactElement {
  const format = useFormatter();
  return (
    <View
      className={`flex-row gap-3 border-x border-border bg-muted px-4 py-2 ${isFirst ? 'rounded-t-2xl border-t' : ''}`}
    >
      <Text
        role="heading"
        size="sm"
        weight="semibold"
        tone="muted"
        className="flex-1"
      >
        {name}
      </Text>
      <Amount size="sm" tone="muted">
        {format.money(subtotal)}
      </Amount>
    </View>
  );
}

export const SectionRow = memo(SectionHeading);
export const GroupRow = memo(GroupHeading);
