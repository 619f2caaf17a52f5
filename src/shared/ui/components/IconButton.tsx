import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Tone } from '../theme/tones';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  iconSize?: number;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  /** `onPrimary` puts the icon on a blue disc. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  iconSize = 22,
  label,
  onPress,
  tone = 'accent',
  isDisabled = false,
}: Props): ReactElement {
  const disc = tone === 'onPrimary' ? 'bg-primary' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${disc} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon icon={icon} tone={tone} size={iconSize} />
    </Pressable>
  );
}
