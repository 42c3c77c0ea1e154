export const PITCH_CLASS_COUNT = 12;

/** Returns `semitones` modulo an octave, from 0 to 11 also for a negative value. */
export function getPitchClass(semitones: number): number {
  return ((semitones % PITCH_CLASS_COUNT) + PITCH_CLASS_COUNT) % PITCH_CLASS_COUNT;
}
