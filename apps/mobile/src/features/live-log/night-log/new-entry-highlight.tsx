import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { createThemedStyles, useTheme } from '../../../theme/theme-context.tsx';
import { ANIMATION_DURATION_MS } from '../../../theme/tokens.ts';

const HIGHLIGHT_DURATION_MS = 1000;

/** Tints its parent for a second after it mounts. */
export function NewEntryHighlight(): ReactElement {
  const styles = useStyles();
  const { isMotionReduced } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 0,
      delay: HIGHLIGHT_DURATION_MS,
      duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return <Animated.View style={[styles.highlight, { opacity }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { position: 'absolute', inset: 0, backgroundColor: colors.accentMuted },
}));
