import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../theme/tokens.ts';

interface CountRowProps {
  label: string;
  value: number | string;
}

export function CountRow({ label, value }: CountRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1 },
});
