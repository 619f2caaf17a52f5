import { useMemo, useState } from 'react';
import {
  Animated,
  PanResponder,
  type GestureResponderHandlers,
} from 'react-native';

interface SliderPosition {
  /** From 0 at the left edge to 1 at the right. It follows the finger without a render. */
  position: Animated.Value;
  /** Where the last drag or adjustment ended. */
  restingAt: number;
  moveTo: (share: number) => void;
  dragHandlers: GestureResponderHandlers;
}

function withinFrame(share: number): number {
  return Math.min(Math.max(share, 0), 1);
}

export function useSliderPosition(frameWidth: number): SliderPosition {
  const [restingAt, setRestingAt] = useState(0.5);
  const [position] = useState(() => new Animated.Value(restingAt));

  return useMemo(() => {
    const draggedBy = (distance: number): number =>
      withinFrame(restingAt + distance / frameWidth);
    const moveTo = (share: number): void => {
      position.setValue(withinFrame(share));
      setRestingAt(withinFrame(share));
    };
    const { panHandlers } = PanResponder.create({
      // Only a sideways drag is ours. Any other scrolls the screen.
      onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dx }) => position.setValue(draggedBy(dx)),
      onPanResponderEnd: (_event, { dx }) => moveTo(draggedBy(dx)),
      onPanResponderTerminate: (_event, { dx }) => moveTo(draggedBy(dx)),
    });
    return { position, restingAt, moveTo, dragHandlers: panHandlers };
  }, [position, restingAt, frameWidth]);
}
