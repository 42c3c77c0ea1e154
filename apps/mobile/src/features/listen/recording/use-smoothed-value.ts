import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from '../../../theme/theme-context.tsx';

/** A little longer than a microphone buffer, so that motion does not pause between two. */
const SMOOTHING_DURATION_MS = 140;

/** Follows `value` on the UI thread, which stays smooth while a match runs on the JavaScript thread. */
export function useSmoothedValue(value: number): Animated.Value {
  const { isMotionReduced } = useTheme();
  const [animatedValue] = useState(() => new Animated.Value(value));

  useEffect(() => {
    Animated.timing(animatedValue, {
      toValue: value,
      duration: isMotionReduced ? 0 : SMOOTHING_DURATION_MS,
      easing: (progress) => Easing.linear(progress),
      useNativeDriver: true,
    }).start();
  }, [animatedValue, value, isMotionReduced]);
  return animatedValue;
}
