import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context.tsx';
import { ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens.ts';
import type { Action } from './button.tsx';
import { Icon } from './icon.tsx';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';

interface ChipProps extends Action {
  /** For a chip whose `label` is a bare value, such as "25 km". */
  accessibilityLabel?: string;
  /** Shows a chevron, for a chip that opens a sheet of options. */
  hasMenu?: boolean;
  isSelected?: boolean;
  size?: 'minimum' | 'large';
}

export function Chip({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
  hasMenu = false,
  isSelected = false,
  size = 'minimum',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.touchTarget, { minHeight: TOUCH_TARGET[size] }]}
    >
      <View style={[styles.chip, size === 'large' && styles.large, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={ICON_SIZE.small} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} color={color} size={ICON_SIZE.small} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 34,
    minWidth: TOUCH_TARGET.minimum,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  large: { minHeight: 42 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  label: { flexShrink: 1, fontSize: 13 },
}));
