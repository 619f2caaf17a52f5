import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme/theme';

/** A plumb bob on blue. */
export function Logo({ size = 64 }: { size?: number }): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={palette.primary} />
      <Path
        d="M31 12h2v12h2.5v3l5 6L32 52l-8.5-19 5-6v-3H31z"
        fill={palette['primary-foreground']}
      />
    </Svg>
  );
}
