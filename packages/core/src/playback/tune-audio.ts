import { parseAbcMelody } from '../tunes/abc-notes.ts';
import { InvalidAbcError, type AbcSource } from '../tunes/abc-source.ts';
import type { TuneType } from '../tunes/tune-types.ts';
import { scheduleNotes } from './note-schedule.ts';
import { SAMPLE_RATE_HZ } from './plucked-tone.ts';
import { getRhythm } from './rhythm.ts';
import { synthesizeNotes } from './synthesizer.ts';
import { encodeWav } from './wav-encoder.ts';

/** Bounds a clip at 40 MB. */
const MAX_AUDIO_SECONDS = 900;

export interface TuneAudioRequest {
  source: AbcSource;
  type: TuneType;
  /** 100 is the usual tempo of `type`. */
  speedPercent: number;
  transpositionSemitones: number;
}

export interface BarCue {
  /** Index of the written bar. */
  barIndex: number;
  startSeconds: number;
}

export interface TuneAudio {
  wavBytes: Uint8Array;
  /** One cue for each bar in playing order. Speed and transposition do not change the order. */
  barCues: BarCue[];
}

/**
 * Synthesizes one pass through a setting, with its repeats.
 * @throws InvalidAbcError when the setting has no melody or lasts longer than MAX_AUDIO_SECONDS.
 */
export function renderTuneAudio(request: TuneAudioRequest): TuneAudio {
  const { source, type, speedPercent, transpositionSemitones } = request;
  const melody = parseAbcMelody(source);
  const usualRhythm = getRhythm(type, source.meter);
  const secondsPerQuaver = (usualRhythm.secondsPerQuaver * 100) / speedPercent;
  const durationSeconds = melody.durationQuavers * secondsPerQuaver;
  if (durationSeconds > MAX_AUDIO_SECONDS) {
    throw new InvalidAbcError(
      `Audio is too long: durationSeconds=${Math.round(durationSeconds)}, limit=${MAX_AUDIO_SECONDS}`,
    );
  }

  const notes = scheduleNotes(melody, { ...usualRhythm, secondsPerQuaver }).map((note) => ({
    ...note,
    midiPitch: note.midiPitch + transpositionSemitones,
  }));
  return {
    wavBytes: encodeWav(synthesizeNotes(notes, durationSeconds), SAMPLE_RATE_HZ),
    barCues: melody.bars.map(({ writtenBar, startQuavers }) => ({
      barIndex: writtenBar.index,
      startSeconds: startQuavers * secondsPerQuaver,
    })),
  };
}
