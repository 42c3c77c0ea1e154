import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollContent } from '../../components/scroll-content.tsx';
import { SPACING } from '../../theme/tokens.ts';

/** Keeps a view's buttons in thumb reach. At large text sizes it scrolls, to leave room for the content. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollContent
      alwaysBounceVertical={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  content: { gap: 10, paddingTop: SPACING.md },
});
