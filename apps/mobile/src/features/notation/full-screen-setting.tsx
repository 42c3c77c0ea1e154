import type { Setting, Tune } from '@tune-tracker/core/api/tunes.ts';
import { transposeKey } from '@tune-tracker/core/notation/transposition.ts';
import { useCallback, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackHeader } from '../../components/screen-headers.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { usePreferences } from '../../preferences/preferences-context.tsx';
import { createThemedStyles, useTheme } from '../../theme/theme-context.tsx';
import { SPACING } from '../../theme/tokens.ts';
import { PlaybackControls } from './playback/playback-controls.tsx';
import { usePlayback } from './playback/use-playback.ts';
import { Score } from './score.tsx';
import { SizeControls } from './size-controls.tsx';

const SCORE_MARGIN = SPACING.md;
/** The playing line is kept this far down the window, so that the next lines are in view. */
const CURRENT_LINE_WINDOW_FRACTION = 0.2;

interface FullScreenSettingProps {
  tune: Pick<Tune, 'name' | 'type'>;
  setting: Setting;
  initialSemitones: number;
}

export function FullScreenSetting({
  tune,
  setting,
  initialSemitones,
}: FullScreenSettingProps): ReactElement {
  const styles = useStyles();
  const { isMotionReduced } = useTheme();
  const { formatTypeAndKey } = useLocalization();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { notationScale } = usePreferences().preferences;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [semitones, setSemitones] = useState(initialSemitones);
  const playback = usePlayback(setting, tune.type, semitones);
  const isLandscape = width > height;

  const scrollToLine = useCallback(
    (lineOffset: number) => {
      const scrollOffset = Math.max(0, lineOffset - height * CURRENT_LINE_WINDOW_FRACTION);
      scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: !isMotionReduced });
    },
    [height, isMotionReduced],
  );

  const controls = (
    <PlaybackControls
      playback={playback}
      type={tune.type}
      writtenKey={setting.key}
      transpositionSemitones={semitones}
      onTranspose={setSemitones}
    />
  );
  return (
    <>
      <StackHeader
        title={tune.name}
        caption={formatTypeAndKey({ type: tune.type, key: transposeKey(setting.key, semitones) })}
      >
        {isLandscape && controls}
        <SizeControls />
      </StackHeader>
      <ScrollView
        ref={scrollViewRef}
        style={styles.page}
        contentContainerStyle={styles.pageContent}
      >
        <Score
          source={setting}
          transpositionSemitones={semitones}
          width={width - insets.left - insets.right - 2 * SCORE_MARGIN}
          scale={notationScale}
          lineGap={isLandscape ? 0 : SPACING.sm}
          currentBarIndex={playback.barIndex}
          onPressBar={playback.playFromBar}
          onCurrentLineChange={scrollToLine}
        />
      </ScrollView>
      {!isLandscape && <View style={styles.footer}>{controls}</View>}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  pageContent: { padding: SCORE_MARGIN },
  footer: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
