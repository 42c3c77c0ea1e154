import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { engraveSetting } from './engraving/engraver.ts';
import { StaffLine } from './staff-line.tsx';

/** "z8" is drawn as a centred whole-bar rest. */
const RESTS = { abc: 'z8|z8|]', key: 'Dmajor', meter: '6/8' };
const LAYOUT = { staffWidth: 300, transpositionSemitones: 0 };

/** Two bars of rests: the illustration for a list without tunes. */
export function EmptyStaff(): ReactElement {
  const { notationDom } = useAdapters();
  const engraving = useMemo(() => engraveSetting(notationDom, RESTS, LAYOUT), [notationDom]);
  const line = engraving.lines[0];
  return (
    <View aria-hidden style={styles.illustration}>
      {line && <StaffLine line={line} engravingWidth={engraving.width} color="highlight" />}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 326,
    aspectRatio: 4,
    opacity: 0.55,
  },
});
