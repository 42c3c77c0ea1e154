import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';
import { usePreferences } from '../preferences/preferences-context.tsx';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens.ts';

interface Theme {
  colors: Colors;
  isDark: boolean;
  isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  isMotionReduced: false,
});

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { preferences } = usePreferences();
  const systemScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const isDark = (preferences.theme === 'system' ? systemScheme : preferences.theme) === 'dark';
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, isMotionReduced }),
    [isDark, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles once per theme, and returns the hook that selects the current theme's. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_COLORS);
  const darkStyles = buildStyles(DARK_COLORS);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
