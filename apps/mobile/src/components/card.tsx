import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/theme-context.tsx';
import { RADIUS, SPACING } from '../theme/tokens.ts';
import { Pressable } from './pressable.tsx';

interface CardProps {
  children: ReactNode;
  /** Draws the border in the accent colour. */
  isEmphasized?: boolean;
  /** Makes the whole card one button, named by its text. It must then contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isEmphasized = false, onPress, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isEmphasized && styles.emphasized, style];
  if (onPress === undefined) return <View style={cardStyle}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} style={cardStyle}>
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  emphasized: { borderColor: colors.accent },
}));
