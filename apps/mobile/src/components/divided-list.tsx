import { Children, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from './divider.tsx';

/** A short list that does not scroll, with a Divider between each two rows. */
export function DividedList({ children }: { children: ReactElement[] }): ReactElement {
  return (
    <View>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}
