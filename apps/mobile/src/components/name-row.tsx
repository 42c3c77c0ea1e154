import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../theme/tokens.ts';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';

interface NameRowProps {
  name: string;
  /** A string, or nested Text elements. */
  caption?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Displayed under the name, such as a tune's opening bars. */
  children?: ReactNode;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** The list row for a tune, session or place. It is one control, so its slots hold no other. */
export function NameRow({
  name,
  caption,
  leading,
  trailing,
  children,
  isChecked,
  onPress,
  onLongPress,
}: NameRowProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={styles.row}
    >
      <View style={styles.summary}>
        {leading}
        <View style={styles.text}>
          <Text variant="name">{name}</Text>
          {caption !== undefined && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET.large, justifyContent: 'center', paddingVertical: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
