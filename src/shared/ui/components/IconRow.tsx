import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenFit } from '../hooks/useScreenFit';
import { TONES, type Tone } from '../theme/tones';
import { PressableCard } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

export function IconTile({
  icon,
  tone = 'accent',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl ${TONES[tone].tint}`}
    >
      <Icon icon={icon} tone={tone} />
    </View>
  );
}

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  onPress: () => void;
  /** In place of the chevron. */
  trailing?: ReactNode;
  tone?: Tone;
  isDisabled?: boolean;
}

/** A card that leads somewhere: an icon on a tile, a title, and a line of detail. */
export function IconRow({
  icon,
  title,
  detail,
  onPress,
  trailing,
  tone,
  isDisabled = false,
}: Props): ReactElement {
  const { isNarrow } = useScreenFit();
  return (
    <PressableCard
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 px-4 py-3 ${isDisabled ? 'opacity-50' : ''}`}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {detail ? (
          <Text size="sm" tone="muted">
            {detail}
          </Text>
        ) : null}
        {isNarrow && <View className="self-start">{trailing}</View>}
      </View>
      {!isNarrow && (trailing ?? <Icon icon={ChevronRight} tone="muted" />)}
    </PressableCard>
  );
}
