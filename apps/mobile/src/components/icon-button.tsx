import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme-context.tsx';
import {
  ICON_SIZE,
  RADIUS,
  TONES,
  TOUCH_TARGET,
  type ColorName,
  type Tone,
} from '../theme/tokens.ts';
import type { Action } from './button.tsx';
import { Icon } from './icon.tsx';
import { Pressable } from './pressable.tsx';

interface IconButtonProps extends Required<Action> {
  /** Gives the button a round background. */
  tone?: Tone;
  /** The icon's colour when there is no `tone`. */
  color?: ColorName;
  size?: keyof typeof TOUCH_TARGET;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  color = 'accent',
  size = 'minimum',
  isSelected,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: TOUCH_TARGET[size], height: TOUCH_TARGET[size] },
        tone && { backgroundColor: colors[TONES[tone].background] },
        style,
      ]}
    >
      <Icon
        icon={icon}
        color={tone ? TONES[tone].foreground : color}
        size={size === 'minimum' ? 22 : ICON_SIZE.large}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
