import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type Action } from '../../../components/button.tsx';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens.ts';

/** At the default text size, two fit side by side on the narrowest phone. */
const MIN_BUTTON_WIDTH = 120;

/** Secondary buttons of equal width, on further rows when there is no room. */
export function ButtonRow({ actions }: { actions: Action[] }): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button
          key={action.label}
          {...action}
          tone="accent"
          size="minimum"
          style={[styles.button, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.sm,
  },
});
