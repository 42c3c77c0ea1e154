import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/card.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../theme/tokens.ts';

interface InsightCardProps {
  title: string;
  /** Rows or buttons, which have their own bottom padding. */
  children: ReactNode;
}

export function InsightCard({ title, children }: InsightCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="caption" color="textSecondary">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 14, paddingBottom: SPACING.xs } });
