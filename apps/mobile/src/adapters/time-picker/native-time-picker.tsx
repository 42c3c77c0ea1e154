import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Pressable } from '../../components/pressable.tsx';
import { formatLocalTime } from '../../i18n/date-formatters.ts';
import { useTheme } from '../../theme/theme-context.tsx';
import { TOUCH_TARGET } from '../../theme/tokens.ts';
import { TimeLabel } from './time-label.tsx';
import type { TimePickerProps } from './time-picker-adapter.ts';

/** The pickers take a local Date. Mid-January is far from any zone's daylight saving change. */
const REFERENCE_DATE = '2025-01-15';

/** The iOS picker has no 24-hour option; it follows the locale. */
const LOCALE_WITH_24_HOUR_CLOCK = 'en-IE';

export function NativeTimePicker({
  value,
  onChange,
  accessibilityLabel,
}: TimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const pickerProps = {
    mode: 'time',
    value: new Date(`${REFERENCE_DATE}T${value}:00`),
    onValueChange: (_event: unknown, date: Date) => onChange(formatLocalTime(date)),
  } as const;

  // Android has only a dialog, which the app must open.
  if (Platform.OS === 'android') {
    return (
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-valuetext={value}
        style={styles.control}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      >
        <TimeLabel value={value} />
      </Pressable>
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={LOCALE_WITH_24_HOUR_CLOCK}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={colors.accent}
      accessibilityLabel={accessibilityLabel}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET.minimum },
});
