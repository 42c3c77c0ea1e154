import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Action } from '../../../components/button.tsx';
import { Icon } from '../../../components/icon.tsx';
import { TextButton } from '../../../components/text-button.tsx';
import { Text } from '../../../components/text.tsx';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens.ts';

/** With less room than this for the text, the action moves below it. */
const MIN_TEXT_WIDTH = 120;

interface FactRowProps {
  icon: LucideIcon;
  text: string;
  /** Displayed beside `text`. */
  badge?: ReactNode;
  action?: Action & { role?: 'link' };
  /** Further lines under `text`. */
  children?: ReactNode;
}

export function FactRow({ icon, text, badge, action, children }: FactRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Icon icon={icon} />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <View style={styles.firstLine}>
          <Text style={styles.label}>{text}</Text>
          {badge}
        </View>
        {children}
      </View>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    minHeight: TOUCH_TARGET.minimum,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  label: { flexShrink: 1 },
  action: { marginLeft: 'auto', justifyContent: 'flex-end' },
});
