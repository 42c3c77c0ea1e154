import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from '../icon.tsx';
import type { Option } from '../segmented-control.tsx';
import { ActionSheet } from './action-sheet.tsx';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly (Option<Value> & { caption?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const actions = options.map((option) => ({
    label: option.label,
    caption: option.caption,
    isChecked: option.value === value,
    trailing: option.value === value && <Icon icon={Check} />,
    onPress: () => onChange(option.value),
  }));
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
