import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme-context.tsx';
import { RADIUS, TONES, type Tone } from '../theme/tokens.ts';
import type { Action } from './button.tsx';
import { Icon } from './icon.tsx';
import { TextButton } from './text-button.tsx';
import { Text } from './text.tsx';

interface NoticeProps {
  message: string;
  icon: LucideIcon;
  tone?: Tone;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An inline banner for a condition that lasts, such as being offline. */
export function Notice({
  message,
  icon,
  tone = 'highlight',
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} color={foreground} size={18} />
      <Text variant="label" color={foreground} aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={foreground} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%' },
});
