import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
}

/** Fills a screen that has nothing to show. Its children are the next steps. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: Props): ReactElement {
  return (
    <View className="w-full max-w-md grow items-center justify-center gap-2 self-center py-8">
      <View
        className={`mb-2 h-20 w-20 items-center justify-center rounded-3xl ${TONES[tone].tint}`}
      >
        <Icon icon={icon} tone={tone} size={40} />
      </View>
      <Text role="heading" size="lg" weight="bold" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      <View className="mt-4 gap-3 self-stretch">{children}</View>
    </View>
  );
}
