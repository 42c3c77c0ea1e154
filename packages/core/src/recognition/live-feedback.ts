import { FRAMES_PER_SECOND, LOWEST_MIDI_PITCH, PITCH_COUNT, TUNING_COUNT } from './salience.ts';
import { computeMean, computeRootMeanSquare, findMaximumIndex } from './statistics.ts';

const LEVEL_WINDOW_SECONDS = 0.1;
const METER_MIN_DBFS = -70;
const METER_MAX_DBFS = -10;
const TOO_QUIET_WINDOW_SECONDS = 2;
const TOO_QUIET_DBFS = -60;
/** How far a frame's strongest pitch must exceed the mean salience to count as a note. */
const MIN_NOTE_SALIENCE_RATIO = 4;
const MIN_NOTE_FRAMES = 3;

export interface DetectedNote {
  midiPitch: number;
  startSeconds: number;
  durationSeconds: number;
}

/** What the screen shows while it records. Matching uses none of it. */
export interface LiveFeedback {
  /** Loudness of the last 100 ms on a decibel scale, from 0 to 1. */
  inputLevel: number;
  /** True while the last 2 seconds were nearly silent. */
  isTooQuiet: boolean;
  /** Every note so far, oldest first. The last one can still grow. */
  notes: DetectedNote[];
}

function findClearPitch(salience: Float32Array, tuningIndex: number): number | null {
  const peakIndex = findMaximumIndex(salience);
  if (salience[peakIndex]! <= MIN_NOTE_SALIENCE_RATIO * computeMean(salience)) return null;
  const pitchIndex = Math.round((peakIndex - tuningIndex) / TUNING_COUNT);
  return LOWEST_MIDI_PITCH + Math.min(Math.max(pitchIndex, 0), PITCH_COUNT - 1);
}

/** Follows the loudness and the strongest pitch, frame by frame. */
export class LiveFeedbackTracker {
  private readonly amplitudes: number[] = [];
  private readonly endedNotes: DetectedNote[] = [];
  private currentPitch: number | null = null;
  private currentPitchStartFrame = 0;

  addFrame(hopSamples: Float32Array, salience: Float32Array, tuningIndex: number): void {
    const pitch = findClearPitch(salience, tuningIndex);
    if (pitch !== this.currentPitch) {
      const endedNote = this.getCurrentNote();
      if (endedNote) this.endedNotes.push(endedNote);
      this.currentPitch = pitch;
      this.currentPitchStartFrame = this.amplitudes.length;
    }
    this.amplitudes.push(computeRootMeanSquare(hopSamples));
  }

  getFeedback(): LiveFeedback {
    const meterPosition =
      (this.getRecentDbfs(LEVEL_WINDOW_SECONDS) - METER_MIN_DBFS) /
      (METER_MAX_DBFS - METER_MIN_DBFS);
    const hasFullWindow = this.amplitudes.length >= TOO_QUIET_WINDOW_SECONDS * FRAMES_PER_SECOND;
    const currentNote = this.getCurrentNote();
    return {
      inputLevel: Math.min(Math.max(meterPosition, 0), 1),
      isTooQuiet: hasFullWindow && this.getRecentDbfs(TOO_QUIET_WINDOW_SECONDS) < TOO_QUIET_DBFS,
      notes: currentNote ? [...this.endedNotes, currentNote] : [...this.endedNotes],
    };
  }

  private getRecentDbfs(windowSeconds: number): number {
    const amplitudes = this.amplitudes.slice(-Math.round(windowSeconds * FRAMES_PER_SECOND));
    return 20 * Math.log10(computeRootMeanSquare(new Float32Array(amplitudes)));
  }

  private getCurrentNote(): DetectedNote | null {
    const frameCount = this.amplitudes.length - this.currentPitchStartFrame;
    if (this.currentPitch === null || frameCount < MIN_NOTE_FRAMES) return null;
    return {
      midiPitch: this.currentPitch,
      startSeconds: this.currentPitchStartFrame / FRAMES_PER_SECOND,
      durationSeconds: frameCount / FRAMES_PER_SECOND,
    };
  }
}
