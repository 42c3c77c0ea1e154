import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  useWindowDimensions,
  type PanResponderInstance,
} from 'react-native';
import { useLatestCallback } from '../../hooks/use-latest-callback.ts';
import { useTheme } from '../../theme/theme-context.tsx';
import { ANIMATION_DURATION_MS } from '../../theme/tokens.ts';

const DISMISS_DISTANCE = 80;
/** In points per millisecond. */
const DISMISS_VELOCITY = 0.8;

interface SheetMotionOptions {
  isOpen: boolean;
  onClose: () => void;
  onClosed: () => void;
}

interface SheetMotion {
  translateY: Animated.Value;
  backdropOpacity: ReturnType<Animated.Value['interpolate']>;
  dragHandlers: PanResponderInstance['panHandlers'] | undefined;
}

function createSlide(
  translateY: Animated.Value,
  toValue: number,
  duration: number,
): Animated.CompositeAnimation {
  return Animated.timing(translateY, {
    toValue,
    duration,
    easing: Easing.out(Easing.poly(3)),
    useNativeDriver: true,
  });
}

/** Slides a sheet in and out, and lets a downward drag dismiss it. */
export function useSheetMotion({ isOpen, onClose, onClosed }: SheetMotionOptions): SheetMotion {
  const { height } = useWindowDimensions();
  const duration = useTheme().isMotionReduced ? 0 : ANIMATION_DURATION_MS;
  const [translateY] = useState(() => new Animated.Value(height));
  const handleClosed = useEffectEvent(onClosed);

  useEffect(() => {
    const slide = createSlide(translateY, isOpen ? 0 : height, duration);
    slide.start(({ finished }) => {
      if (finished && !isOpen) handleClosed();
    });
    return () => slide.stop();
  }, [translateY, isOpen, height, duration]);

  // A PanResponder holds the distance of its drag, so a new `onClose` must not replace it.
  const handleDismiss = useLatestCallback(onClose);
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderEnd(_event, { dy, vy }) {
          createSlide(translateY, 0, duration).start();
          if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) handleDismiss();
        },
      }),
    [translateY, duration, handleDismiss],
  );

  const backdropOpacity = useMemo(
    () => translateY.interpolate({ inputRange: [0, height], outputRange: [1, 0] }),
    [translateY, height],
  );
  // A drag that continued after closing would interrupt the slide, and the sheet would stay.
  return { translateY, backdropOpacity, dragHandlers: isOpen ? panHandlers : undefined };
}
