import type { ComponentProps, ReactElement } from 'react';
import { TextInput as NativeTextInput, Platform } from 'react-native';
import { useTheme } from '../theme/theme-context.tsx';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../theme/tokens.ts';

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

/** An unframed input in the theme's font and colours. Screens use TextField or SearchField. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS takes the cursor's colour from this. Android would paint it, opaque, behind the text.
      selectionColor={Platform.select({ ios: colors.accent })}
      style={[TYPOGRAPHY.input, { color: colors.text }, style]}
      {...props}
    />
  );
}
