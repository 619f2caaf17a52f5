import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Given for one choice among several. Without it the chip is a button. */
  isSelected?: boolean;
  /** Whether one of the choices can be selected, or several. */
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = 'radio',
  isDisabled = false,
}: Props): ReactElement {
  const surface = isSelected
    ? 'border-accent bg-accent/10'
    : 'border-border bg-card';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full justify-center rounded-3xl border px-4 py-2 active:opacity-70 ${surface} ${isDisabled ? 'opacity-50' : ''}`}
    >
      <Text size="sm" weight="medium" tone={isSelected ? 'accent' : 'default'}>
        {label}
      </Text>
    </Pressable>
  );
}
