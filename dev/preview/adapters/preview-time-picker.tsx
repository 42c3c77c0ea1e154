import { TimeLabel } from '@tune-tracker/mobile/adapters/time-picker/time-label.tsx';
import type { TimePickerProps } from '@tune-tracker/mobile/adapters/time-picker/time-picker-adapter.ts';
import type { ReactElement } from 'react';

/** Android's control, under an invisible time input. */
export function PreviewTimePicker({
  value,
  onChange,
  accessibilityLabel,
}: TimePickerProps): ReactElement {
  return (
    <div style={{ position: 'relative', alignSelf: 'flex-start' }}>
      <TimeLabel value={value} />
      <input
        type="time"
        aria-label={accessibilityLabel}
        value={value}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => onChange(currentTarget.value || value)}
        style={{ position: 'absolute', inset: 0, opacity: 0 }}
      />
    </div>
  );
}
