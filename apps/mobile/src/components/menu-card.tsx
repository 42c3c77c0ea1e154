import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens.ts';
import { Card } from './card.tsx';
import { SectionHeading } from './section-heading.tsx';

interface MenuCardProps {
  title?: string;
  /** MenuRows, with a Divider between each two. */
  children: ReactNode;
}

export function MenuCard({ title, children }: MenuCardProps): ReactElement {
  return (
    <View style={title === undefined && styles.untitled}>
      {title !== undefined && <SectionHeading title={title} />}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  untitled: { marginTop: SPACING.lg },
  card: { padding: 0, paddingHorizontal: SPACING.lg },
});
