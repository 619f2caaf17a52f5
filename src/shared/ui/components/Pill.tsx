import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { Text } from './Text';

export function Pill({
  label,
  tone = 'muted',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TONES[tone].tint}`}>
      <Text size="xs" weight="semibold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
