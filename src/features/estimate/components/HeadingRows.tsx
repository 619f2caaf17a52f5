import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Amount, Caption, Text, useFormatter } from '../../../shared/ui';

interface Props {
  name: string;
  subtotal: number;
}

function SectionHeading({ name, subtotal }: Props): ReactElement {
  const format = useFormatter();
  return (
    <View className="flex-row gap-3 pb-2 pt-4">
      <Caption className="flex-1">{name}</Caption>
      <Amount size="xs" tone="muted">
        {format.money(subtotal)}
      </Amount>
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
