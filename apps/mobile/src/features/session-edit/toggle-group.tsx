import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pressable } from '../../components/pressable.tsx';
import type { Option } from '../../components/segmented-control.tsx';
import { Text } from '../../components/text.tsx';
import { createThemedStyles } from '../../theme/theme-context.tsx';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens.ts';

/** A narrower screen cannot fit seven touch targets in a row, so it has four. */
const SINGLE_ROW_MIN_WIDTH = 370;

interface ToggleGroupProps<Value> {
  options: readonly (Option<Value> & { accessibilityLabel?: string })[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** A multiple choice among a few short labels. */
export function ToggleGroup<Value extends number>({
  options,
  values,
  onChange,
}: ToggleGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= SINGLE_ROW_MIN_WIDTH;
  return (
    <View style={styles.group}>
      {options.map(({ value, label, accessibilityLabel = label }) => {
        const isChecked = values.includes(value);
        const toggledValues = isChecked
          ? values.filter((other) => other !== value)
          : [...values, value];
        return (
          <Pressable
            key={value}
            role="checkbox"
            aria-label={accessibilityLabel}
            aria-checked={isChecked}
            onPress={() => onChange(toggledValues)}
            style={[
              styles.toggle,
              isSingleRow ? styles.flexible : styles.quarter,
              isChecked && styles.checked,
            ]}
          >
            <Text variant="label" color={isChecked ? 'onAccent' : 'text'} align="center">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  toggle: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.minimum,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  flexible: { flexGrow: 1, minWidth: TOUCH_TARGET.minimum },
  quarter: { minWidth: '23.8%', paddingHorizontal: SPACING.sm },
  checked: { backgroundColor: colors.accent },
}));
