import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useTheme } from '../../../theme/theme-context.tsx';
import { ANIMATION_DURATION_MS, SPACING } from '../../../theme/tokens.ts';

/** Fills its parent, and moves its children up into position when it mounts. */
export function SlideIn({ children }: PropsWithChildren): ReactElement {
  const { isMotionReduced } = useTheme();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SPACING.xl));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  return (
    <Animated.View style={[styles.fill, { transform: [{ translateY }] }]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
