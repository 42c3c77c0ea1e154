import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context.tsx';
import { RADIUS, SPACING } from '../theme/tokens.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** A drawing to display where `icon` would be. */
  illustration?: ReactNode;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** Centres itself in the space left by its parent, which should be a ScrollContent or a list. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconBackground}>
          <Icon icon={icon} size={32} />
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  iconBackground: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentMuted,
  },
  actions: { gap: 10, marginTop: SPACING.lg },
}));
