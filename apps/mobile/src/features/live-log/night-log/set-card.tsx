import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/card.tsx';
import { IconButton } from '../../../components/icon-button.tsx';
import { Pressable } from '../../../components/pressable.tsx';
import { Text } from '../../../components/text.tsx';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens.ts';

interface SetCardProps {
  title: string;
  time: string | null;
  isCurrent: boolean;
  /** Absent when the set is read-only. */
  controls?: { onPressTitle: () => void; listenLabel: string; onListen: () => void };
  children: ReactNode;
}

export function SetCard({
  title,
  time,
  isCurrent,
  controls,
  children,
}: SetCardProps): ReactElement {
  const color = isCurrent ? 'accent' : 'textSecondary';
  const heading = (
    <>
      <Text role="heading" variant="captionStrong" color={color}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {time}
      </Text>
    </>
  );
  return (
    <Card isEmphasized={isCurrent} style={styles.card}>
      {controls ? (
        <View style={styles.header}>
          <Pressable
            role="button"
            onPress={controls.onPressTitle}
            style={[styles.heading, styles.headingButton]}
          >
            {heading}
          </Pressable>
          <IconButton
            icon={AudioLines}
            size="large"
            color={color}
            label={controls.listenLabel}
            onPress={controls.onListen}
          />
        </View>
      ) : (
        <View style={[styles.heading, styles.readOnlyHeading]}>{heading}</View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 10,
    paddingLeft: SPACING.lg,
  },
  headingButton: { flex: 1, minHeight: TOUCH_TARGET.large },
  readOnlyHeading: { paddingTop: SPACING.lg },
});
