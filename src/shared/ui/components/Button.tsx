import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, Spinner } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { tone: 'onPrimary', surface: 'min-h-12 bg-primary px-2' },
  secondary: { tone: 'default', surface: 'min-h-12 bg-muted px-2' },
  destructive: {
    tone: 'destructive',
    surface: 'min-h-12 bg-destructive/10 px-2',
  },
  dashed: {
    tone: 'accent',
    surface: 'min-h-12 border border-dashed border-muted-foreground/60 px-2',
  },
  link: { tone: 'accent', surface: 'min-h-11 min-w-11' },
} as const;

interface Props {
  label: string;
  /** What a screen reader says, where the label alone would not tell this button from its neighbours. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'sm' | 'base';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  size = 'base',
  icon,
  isDisabled = false,
  isBusy = false,
}: Props): ReactElement {
  const { tone, surface } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70 ${surface} ${isDisabled ? 'opacity-50' : ''}`}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text
        size={size}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
