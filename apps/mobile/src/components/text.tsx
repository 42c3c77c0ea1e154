import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/theme-context.tsx';
import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName, type TextVariant } from '../theme/tokens.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  'aria-live': ariaLive,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      // Unlike View, React Native's Text does not translate aria-live for Android.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
