import type { DetectedNote } from '@tune-tracker/core/recognition/live-feedback.ts';
import { MAX_LISTEN_SECONDS } from '@tune-tracker/core/recognition/stop-rule.ts';
import { memo, useId, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme/theme-context.tsx';
import { RADIUS } from '../../../theme/tokens.ts';
import { getStaffPosition } from './staff-position.ts';
import { useSmoothedValue } from './use-smoothed-value.ts';

const POINTS_PER_SECOND = 92;
const NOTE_GAP = 2;
const STAFF_LINE_POSITIONS = [-4, -2, 0, 2, 4];
/** One step beyond the extractor's range at each end. */
const TOP_POSITION = 11;
const BOTTOM_POSITION = -10;

interface NoteMarkProps extends DetectedNote {
  stepHeight: number;
  color: string;
}

const NoteMark = memo(function NoteMark({
  midiPitch,
  startSeconds,
  durationSeconds,
  stepHeight,
  color,
}: NoteMarkProps) {
  const layout = {
    left: startSeconds * POINTS_PER_SECOND,
    top: (TOP_POSITION - getStaffPosition(midiPitch) - 0.5) * stepHeight,
    width: Math.max(durationSeconds * POINTS_PER_SECOND - NOTE_GAP, stepHeight),
    height: stepHeight,
  };
  return <View style={[styles.note, layout, { backgroundColor: color }]} />;
});

/** Fades the older notes into the background. */
const TrailFade = memo(function TrailFade({ color }: { color: string }) {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={color} stopOpacity={0.95} />
          <Stop offset="0.85" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
});

interface NoteTraceProps {
  notes: readonly DetectedNote[];
  /** The time at the right edge. */
  elapsedSeconds: number;
  height: number;
  /** Draws the notes in the staff's colour, as a decoration. */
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
  const visibleNotes = notes.filter(
    (note) => note.startSeconds + note.durationSeconds > elapsedSeconds - visibleSeconds,
  );

  return (
    <View aria-hidden style={[styles.trace, { height }]}>
      <Animated.View style={[styles.timeline, { transform: [{ translateX }] }]}>
        {visibleNotes.map((note) => (
          <NoteMark
            key={note.startSeconds}
            {...note}
            stepHeight={stepHeight}
            color={isMuted ? colors.border : colors.accent}
          />
        ))}
      </Animated.View>
      <TrailFade color={colors.background} />
      {STAFF_LINE_POSITIONS.map((position) => (
        <View
          key={position}
          style={[
            styles.staffLine,
            { top: (TOP_POSITION - position) * stepHeight, backgroundColor: colors.textSecondary },
          ]}
        />
      ))}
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
  note: { position: 'absolute', borderRadius: RADIUS.pill },
  staffLine: { position: 'absolute', left: 0, right: 0, height: 1, marginTop: -0.5, opacity: 0.24 },
});
