import type { AbcSource } from '@tune-tracker/core/tunes/abc-source.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text.tsx';
import { StaffLine } from './staff-line.tsx';
import { useIncipitEngraving } from './use-incipit-engraving.ts';

const ROW_WIDTH = 256;
const ROW_HEIGHT = 56;
const MAX_WIDE_WIDTH = 400;

interface IncipitProps {
  /** A whole setting, or only its opening bars. */
  source: AbcSource;
  /** "wide" fills the parent's width. */
  size?: 'row' | 'wide';
}

/** A tune's opening bars. Its size does not depend on the tune, so rows never move when it appears. */
export function Incipit({ source, size = 'row' }: IncipitProps): ReactElement {
  const engraving = useIncipitEngraving(source);
  const line = engraving?.lines[0];
  return (
    <View aria-hidden style={[styles.incipit, styles[size]]}>
      {line && <StaffLine line={line} engravingWidth={engraving.width} />}
      {engraving === null && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {source.abc}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  incipit: { width: '100%', justifyContent: 'center', pointerEvents: 'none' },
  row: { maxWidth: ROW_WIDTH, height: ROW_HEIGHT },
  wide: { maxWidth: MAX_WIDE_WIDTH, aspectRatio: ROW_WIDTH / ROW_HEIGHT },
});
