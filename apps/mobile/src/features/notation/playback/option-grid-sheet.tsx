import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pressable } from '../../../components/pressable.tsx';
import type { Option } from '../../../components/segmented-control.tsx';
import { Sheet } from '../../../components/sheet/sheet.tsx';
import { Text } from '../../../components/text.tsx';
import { createThemedStyles } from '../../../theme/theme-context.tsx';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../theme/tokens.ts';

/** At the default text size, three fit side by side on the narrowest phone. */
const MIN_OPTION_WIDTH = 80;

interface OptionGridSheetProps {
  title: string;
  options: (Option<number> & { caption: string })[];
  value: number;
  onChange: (value: number) => void;
  onClose: () => void;
}

/** A single choice among many short options. Unlike a list, it leaves the notation in view. */
export function OptionGridSheet({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionGridSheetProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={`${option.label}, ${option.caption}`}
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
              style={[styles.option, { flexBasis }, isSelected && styles.selected]}
            >
              <Text variant="button" color={isSelected ? 'accent' : 'text'} align="center">
                {option.label}
              </Text>
              <Text
                variant="caption"
                color={isSelected ? 'accent' : 'textSecondary'}
                align="center"
              >
                {option.caption}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: '31%',
    minHeight: TOUCH_TARGET.large,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {
    borderWidth: 2,
    padding: SPACING.xs - 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
  },
}));
