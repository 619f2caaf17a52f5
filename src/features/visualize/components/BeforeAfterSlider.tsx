import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';
import { StoredPicture } from '../../../shared/ui/files';
import type { DrawnVersion } from '../domain/rooms';
import { useSliderPosition } from '../hooks/useSliderPosition';
import { PictureFrame } from './PictureFrame';

const SPOKEN_STEP = 0.1;
const GRIP_WIDTH = 64;

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
  },
  grip: {
    position: 'absolute',
    left: -GRIP_WIDTH / 2,
    width: GRIP_WIDTH,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

function CornerTag({
  label,
  side,
}: {
  label: string;
  side: 'left-2.5' | 'right-2.5';
}): ReactElement {
  return (
    <View
      className={`absolute top-2.5 rounded-full bg-slate-700 px-2.5 py-1 ${side}`}
    >
      <Text size="xs" weight="semibold" tone="onPrimary" selectable={false}>
        {label}
      </Text>
    </View>
  );
}

export function BeforeAfterSlider({
  version,
}: {
  version: DrawnVersion;
}): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const { position, restingAt, moveTo, dragHandlers } =
    useSliderPosition(width);
  const shifted = (from: number, to: number): object => ({
    transform: [
      {
        translateX: position.interpolate({
          inputRange: [0, 1],
          outputRange: [from, to],
        }),
      },
    ],
  });

  return (
    <PictureFrame
      aspectRatio={version.aspectRatio}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      accessible
      accessibilityRole="adjustable"
      aria-label={t('visualize.slider')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(restingAt * 100)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={event =>
        moveTo(
          restingAt +
            (event.nativeEvent.actionName === 'increment'
              ? SPOKEN_STEP
              : -SPOKEN_STEP),
        )
      }
    >
      <StoredPicture
        projectId={version.projectId}
        fileKey={version.imageKey}
        className="h-full w-full"
      />
      {/* The window slides one way and the photo in it the other, so the photo stands still and is uncovered. */}
      <Animated.View style={[styles.window, shifted(-width, 0)]}>
        <Animated.View style={[styles.window, shifted(width, 0)]}>
          <StoredPicture
            projectId={version.projectId}
            fileKey={version.sourcePhotoKey}
            label={t('visualize.original')}
            className="h-full w-full"
          />
        </Animated.View>
      </Animated.View>
      <CornerTag side="left-2.5" label={t('visualize.before')} />
      <CornerTag side="right-2.5" label={t('visualize.after')} />
      <Animated.View {...dragHandlers} style={[styles.grip, shifted(0, width)]}>
        <View className="absolute h-full w-0.5 bg-white" />
        <View className="h-11 w-11 items-center justify-center rounded-full border border-border bg-card">
          <Icon icon={ChevronsLeftRight} />
        </View>
      </Animated.View>
    </PictureFrame>
  );
}
