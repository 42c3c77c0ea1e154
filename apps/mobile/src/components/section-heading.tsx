import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens.ts';
import { Text } from './text.tsx';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
