import type { AbcSource } from '@tune-tracker/core/tunes/abc-source.ts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text.tsx';
import { StaffLine } from './staff-line.tsx';
import { useIncipitEngraving } from './use-incipit-engraving.ts';

export const INCIPIT_ROW_SIZE = { maxWidth: 256, height: 56 };
const MAX_WIDE_WIDTH = 400;

interface IncipitProps {
  /** A whole setting, or only its opening bars. */
  source: AbcSource;
  /** "wide" fills the parent's width. */
  size?: 'row' | 'wide';
}

function IncipitContent({ source }: IncipitProps): ReactNode {
  const engraving = useIncipitEngraving(source);
  if (engraving instanceof Error) {
    return (
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {source.abc}
      </Text>
    );
  }
  const line = engraving?.lines[0];
  return line && <StaffLine line={line} engravingWidth={engraving.width} />;
}

/** A tune's opening bars. Its size does not depend on the tune, so rows never move when it appears. */
export function Incipit({ source, size = 'row' }: IncipitProps): ReactElement {
  return (
    <View aria-hidden style={[styles.incipit, styles[size]]}>
      <IncipitContent source={source} />
    </View>
  );
}

const styles = StyleSheet.create({
  incipit: { width: '100%', justifyContent: 'center', pointerEvents: 'none' },
  row: INCIPIT_ROW_SIZE,
  wide: {
    maxWidth: MAX_WIDE_WIDTH,
    aspectRatio: INCIPIT_ROW_SIZE.maxWidth / INCIPIT_ROW_SIZE.height,
  },
});
