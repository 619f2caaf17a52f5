import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const USUAL_ASPECT_RATIO = 4 / 3;
/** Keeps the versions in view under an upright photo. */
const MAX_HEIGHT = 420;

export function PictureFrame({
  aspectRatio = USUAL_ASPECT_RATIO,
  ...props
}: ViewProps & { aspectRatio?: number }): ReactElement {
  // Two views, since a phone takes the height from the width before `maxWidth` has narrowed it.
  return (
    <View
      className="w-full self-center"
      style={{ maxWidth: MAX_HEIGHT * aspectRatio }}
    >
      <View
        {...props}
        className="w-full overflow-hidden rounded-2xl bg-muted"
        style={{ aspectRatio }}
      />
    </View>
  );
}
