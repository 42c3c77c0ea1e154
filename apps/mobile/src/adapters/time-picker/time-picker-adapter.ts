import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** 24-hour wall-clock time as "HH:mm". */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
}

export interface TimePickerAdapter {
  /** A compact control that shows `value` and opens the system's time picker when pressed. */
  TimePicker: ComponentType<TimePickerProps>;
}
