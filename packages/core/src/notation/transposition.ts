import abcjs from 'abcjs';
import { selectInterval, transposeNoteName } from './interval.ts';

/** Every other tonic once, each in the octave nearest the written one. */
export const TRANSPOSITION_SEMITONES = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6];

const TONIC = /^[A-G][#b]?/;

/** Returns the tonic of `key` for display: "F#dorian" gives "F♯". */
export function formatTonic(key: string): string {
  return (TONIC.exec(key)?.[0] ?? key).replace('b', '♭').replace('#', '♯');
}

/** Returns `key` moved by `semitones`, spelled as it is drawn: "Edorian" + 2 is "F#dorian". */
export function transposeKey(key: string, semitones: number): string {
  if (semitones === 0) return key;
  const [tune] = abcjs.parseOnly(`X:1\nK:${key}\nz`);
  const interval = selectInterval(tune.getKeySignature(), semitones);
  return key.replace(TONIC, (tonic) => transposeNoteName(tonic, interval));
}
