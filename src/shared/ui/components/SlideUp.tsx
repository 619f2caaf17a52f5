import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

const DISTANCE = 80;
const styles = StyleSheet.create({ panel: { flexShrink: 1 } });

export function SlideUp({ children }: PropsWithChildren): ReactElement {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));

  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);

  return (
    <Animated.View style={[styles.panel, { transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
