import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/icon.tsx';
import { Text } from '../../components/text.tsx';
import { createThemedStyles } from '../../theme/theme-context.tsx';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens.ts';

/** The closed state of a time picker, where the system supplies none. */
export function TimeLabel({ value }: { value: string }): ReactElement {
  return (
    <View style={useStyles().label}>
      <Icon icon={Clock} />
      <Text variant="button">{value}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.minimum,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
