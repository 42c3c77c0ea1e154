import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../../../components/button.tsx';
import { SPACING } from '../../../theme/tokens.ts';

interface ButtonRowProps {
  actions: Action[];
  size: 'minimum' | 'large';
}

/** Secondary buttons side by side, on further rows when their labels do not fit. */
export function ButtonRow({ actions, size }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} {...action} tone="accent" size={size} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
