import type { ReactElement } from 'react';
import {
  Pressable,
  View,
  type PressableProps,
  type ViewProps,
} from 'react-native';

const SURFACE = 'overflow-hidden rounded-2xl border border-border bg-card';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View {...props} className={`${SURFACE} ${className}`} />;
}

export function PressableCard({
  className = '',
  ...props
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      className={`${SURFACE} active:opacity-70 ${className}`}
    />
  );
}
