import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface PressableProps extends Omit<NativePressableProps, 'role' | 'style'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role, and shows the pressed and disabled states. */
export function Pressable({ style, ...props }: PressableProps): ReactElement {
  return (
    <NativePressable
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled === true && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
