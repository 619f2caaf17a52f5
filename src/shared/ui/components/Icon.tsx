import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../theme/theme';
import { TONES, type Tone } from '../theme/tones';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({
  icon: Drawing,
  tone = 'default',
  size = 20,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing color={palette[TONES[tone].color]} size={size} />
    </View>
  );
}

export function Spinner({ tone = 'accent' }: { tone?: Tone }): ReactElement {
  const palette = usePalette();
  return <ActivityIndicator color={palette[TONES[tone].color]} />;
}
