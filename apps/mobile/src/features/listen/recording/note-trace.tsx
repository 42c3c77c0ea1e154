import type { DetectedNote } from '@tune-tracker/core/recognition/live-feedback.ts';
import { MAX_LISTEN_SECONDS } from '@tune-tracker/core/recognition/stop-rule.ts';
import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../../theme/theme-context.tsx';
import { RADIUS } from '../../../theme/tokens.ts';
import { getStaffPosition } from './staff-position.ts';
import { useSmoothedValue } from './use-smoothed-value.ts';

const POINTS_PER_SECOND = 92;
const NOTE_GAP = 2;
const OPACITY_STEP_COUNT = 10;
const STAFF_LINE_POSITIONS = [-4, -2, 0, 2, 4];
/** One step beyond the extractor's range at each end. */
const TOP_POSITION = 11;
const BOTTOM_POSITION = -10;

interface NoteMarkProps extends DetectedNote {
  stepHeight: number;
  color: string;
  opacity: number;
}

const NoteMark = memo(function NoteMark({
  midiPitch,
  startSeconds,
  durationSeconds,
  stepHeight,
  color,
  opacity,
}: NoteMarkProps) {
  const layout = {
    left: startSeconds * POINTS_PER_SECOND,
    top: (TOP_POSITION - getStaffPosition(midiPitch) - 0.5) * stepHeight,
    width: Math.max(durationSeconds * POINTS_PER_SECOND - NOTE_GAP, stepHeight),
    height: stepHeight,
  };
  return <View style={[styles.note, layout, { backgroundColor: color, opacity }]} />;
});

/** Fades a note as it ages. The opacity changes in steps, so that most notes skip most renders. */
function getNoteOpacity(
  note: DetectedNote,
  elapsedSeconds: number,
  visibleSeconds: number,
): number {
  const ageSeconds = elapsedSeconds - note.startSeconds - note.durationSeconds;
  return Math.min(
    1,
    Math.ceil(OPACITY_STEP_COUNT * (1 - ageSeconds / visibleSeconds)) / OPACITY_STEP_COUNT,
  );
}

interface NoteTraceProps {
  notes: readonly DetectedNote[];
  /** The time at the right edge. */
  elapsedSeconds: number;
  height: number;
  /** Dims the notes, for when they are only a decoration. */
  isMuted?: boolean;
}

/** Notes on a treble staff, scrolling from right to left. */
export function NoteTrace({
  notes,
  elapsedSeconds,
  height,
  isMuted = false,
}: NoteTraceProps): ReactElement {
  const { colors } = useTheme();
  const visibleSeconds = useWindowDimensions().width / POINTS_PER_SECOND;
  const translateX = useSmoothedValue(-elapsedSeconds * POINTS_PER_SECOND);
  const stepHeight = height / (TOP_POSITION - BOTTOM_POSITION);
  const visibleNotes = notes
    .map((note) => ({ ...note, opacity: getNoteOpacity(note, elapsedSeconds, visibleSeconds) }))
    .filter(({ opacity }) => opacity > 0);

  return (
    <View aria-hidden style={[styles.trace, { height }]}>
      {STAFF_LINE_POSITIONS.map((position) => (
        <View
          key={position}
          style={[
            styles.staffLine,
            { top: (TOP_POSITION - position) * stepHeight, backgroundColor: colors.border },
          ]}
        />
      ))}
      <Animated.View
        style={[styles.timeline, isMuted && styles.muted, { transform: [{ translateX }] }]}
      >
        {visibleNotes.map((note) => (
          <NoteMark
            key={note.startSeconds}
            {...note}
            stepHeight={stepHeight}
            color={colors.accent}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  trace: { alignSelf: 'stretch', overflow: 'hidden' },
  timeline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: MAX_LISTEN_SECONDS * POINTS_PER_SECOND,
  },
  muted: { opacity: 0.35 },
  note: { position: 'absolute', borderRadius: RADIUS.pill },
  staffLine: { position: 'absolute', left: 0, right: 0, height: 1, marginTop: -0.5 },
});
