import type { ScheduledNote } from './note-schedule.ts';
import { createToneRenderer, SAMPLE_RATE_HZ } from './plucked-tone.ts';

// At most two notes sound at once, so twice the larger amplitude must fit in 16 bits.
const ACCENTED_AMPLITUDE = 16_000;
const UNACCENTED_AMPLITUDE = 12_500;
/** A note fades out under the start of the next one. */
const RELEASE_SAMPLE_COUNT = Math.round(0.05 * SAMPLE_RATE_HZ);

/** A note's sample indexes in the clip: full level from `start`, fading from `release` to `end`. */
interface NoteSpan {
  toneKey: string;
  midiPitch: number;
  peakAmplitude: number;
  startIndex: number;
  releaseIndex: number;
  endIndex: number;
}

function getSampleIndex(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

function listNoteSpans(notes: ScheduledNote[]): NoteSpan[] {
  return notes.map(({ midiPitch, isAccented, startSeconds, endSeconds }, noteIndex) => {
    const peakAmplitude = isAccented ? ACCENTED_AMPLITUDE : UNACCENTED_AMPLITUDE;
    const startIndex = getSampleIndex(startSeconds);
    // A release stops with the next note. The last one ends on time, so that a loop keeps the beat.
    const endIndex = Math.min(
      getSampleIndex(endSeconds) + RELEASE_SAMPLE_COUNT,
      getSampleIndex(notes[noteIndex + 1]?.endSeconds ?? endSeconds),
    );
    const releaseIndex = Math.max(startIndex, endIndex - RELEASE_SAMPLE_COUNT);
    const toneKey = `${midiPitch}:${peakAmplitude}`;
    return { toneKey, midiPitch, peakAmplitude, startIndex, releaseIndex, endIndex };
  });
}

/** Renders each tone once, at the longest length needed; shorter notes copy its beginning. */
function renderTones(spans: NoteSpan[]): Map<string, Int16Array> {
  const renderTone = createToneRenderer();
  const tonesLongestFirst = spans
    .map((span) => ({ ...span, sampleCount: span.endIndex - span.startIndex }))
    .sort((first, second) => second.sampleCount - first.sampleCount);
  const samplesByToneKey = new Map<string, Int16Array>();
  for (const tone of tonesLongestFirst) {
    if (!samplesByToneKey.has(tone.toneKey)) samplesByToneKey.set(tone.toneKey, renderTone(tone));
  }
  return samplesByToneKey;
}

function mixFadeOut(output: Int16Array, input: Int16Array): void {
  const sampleCount = output.length;
  for (let index = 0; index < sampleCount; index++) {
    output[index]! += (input[index]! * (sampleCount - index)) / sampleCount;
  }
}

/**
 * Returns `durationSeconds` of mono PCM at SAMPLE_RATE_HZ for `notes`, which must not overlap.
 * Hermes has no JIT, so notes are block-copied and only their releases are mixed sample by sample.
 */
export function synthesizeNotes(notes: ScheduledNote[], durationSeconds: number): Int16Array {
  const samples = new Int16Array(getSampleIndex(durationSeconds));
  const spans = listNoteSpans(notes);
  const samplesByToneKey = renderTones(spans);
  // Last note first, because copying a note would overwrite the release of the note before it.
  for (const { toneKey, startIndex, releaseIndex, endIndex } of spans.reverse()) {
    const tone = samplesByToneKey.get(toneKey)!;
    const sustainSampleCount = releaseIndex - startIndex;
    samples.set(tone.subarray(0, sustainSampleCount), startIndex);
    mixFadeOut(samples.subarray(releaseIndex, endIndex), tone.subarray(sustainSampleCount));
  }
  return samples;
}
