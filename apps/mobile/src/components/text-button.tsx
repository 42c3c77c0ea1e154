import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ICON_SIZE, SPACING, TOUCH_TARGET, type ColorName } from '../theme/tokens.ts';
import type { Action } from './button.tsx';
import { Icon } from './icon.tsx';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';

interface TextButtonProps extends Action {
  color?: ColorName;
  /** "link" when it leaves the app. */
  role?: 'button' | 'link';
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  role = 'button',
  style,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon icon={icon} color={color} size={ICON_SIZE.small} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.minimum,
    minWidth: TOUCH_TARGET.minimum,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
