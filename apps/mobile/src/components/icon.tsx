import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme-context.tsx';
import { ICON_SIZE, type ColorName } from '../theme/tokens.ts';

const STROKE_WIDTH = 1.9;

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  color = 'accent',
  size = ICON_SIZE.regular,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}
