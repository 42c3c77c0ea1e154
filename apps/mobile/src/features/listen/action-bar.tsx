import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollContent } from '../../components/scroll-content.tsx';
import { createThemedStyles } from '../../theme/theme-context.tsx';
import { SPACING } from '../../theme/tokens.ts';

/** Keeps a view's buttons in thumb reach. At large text sizes it scrolls, to leave room for the content. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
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

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: { gap: 10, paddingTop: SPACING.md, paddingBottom: SPACING.md },
}));
