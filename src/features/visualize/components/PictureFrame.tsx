import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const USUAL_ASPECT_RATIO = 4 / 3;
/** Keeps the versions in view under an upright photo. */
const MAX_HEIGHT = 420;

export function PictureFrame({
  aspectRatio = USUAL_ASPECT_RATIO,
  ...props
}: ViewProps & { aspectRatio?: number }): ReactElement {
  return (
    <View
      {...props}
      className="w-full self-center overflow-hidden rounded-2xl bg-muted"
      style={{ aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio }}
    />
  );
}
