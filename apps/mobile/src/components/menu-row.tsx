import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../theme/tokens.ts';
import { Icon } from './icon.tsx';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';

export interface MenuRowProps {
  label: string;
  caption?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  onPress: () => void;
}

/** One action or option in a sheet or a settings list. */
export function MenuRow({
  label,
  caption,
  icon,
  trailing,
  isDestructive = false,
  isChecked,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-valuetext={caption}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.text}>
        <Text variant="label" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.large,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  label: { fontSize: 16, lineHeight: 22 },
});
