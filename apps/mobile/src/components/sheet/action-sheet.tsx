import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../divider.tsx';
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
      <View>
        {actions.map((action, index) => (
          <Fragment key={action.label}>
            {index > 0 && <Divider />}
            <MenuRow
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
