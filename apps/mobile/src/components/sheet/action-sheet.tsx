import type { ReactElement } from 'react';
import { DividedList } from '../divided-list.tsx';
import { MenuRow, type MenuRowProps } from '../menu-row.tsx';
import { Text } from '../text.tsx';
import { Sheet } from './sheet.tsx';

interface ActionSheetProps {
  title: string;
  message?: string;
  actions: readonly MenuRowProps[];
  onClose: () => void;
}

/** A menu. Pressing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ title, message, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      <DividedList>
        {actions.map((action) => (
          <MenuRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
