import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/divider.tsx';
import { Incipit, INCIPIT_ROW_SIZE } from '../notation/incipit.tsx';
import { useSavedSetting } from '../tune-library/use-saved-setting.ts';

const STAFF_LINE_INDEXES = [0, 1, 2, 3, 4];

interface OpeningBarsProps {
  tuneId: string;
  settingId?: string | null;
}

/** Until the notation is saved and read, a blank staff of the Incipit's size keeps the row's height. */
export function OpeningBars({ tuneId, settingId }: OpeningBarsProps): ReactElement {
  const setting = useSavedSetting(tuneId, settingId);
  if (setting) return <Incipit source={setting} />;
  return (
    <View style={styles.blankStaff}>
      {STAFF_LINE_INDEXES.map((lineIndex) => (
        <Divider key={lineIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blankStaff: { ...INCIPIT_ROW_SIZE, justifyContent: 'space-between', paddingVertical: 16 },
});
