import type {
  AbcElem,
  AbcElemPitch,
  Accidental,
  ChordProperties,
  KeySignature,
  TuneLine,
  VoiceItem,
  VoiceItemNote,
} from 'abcjs';
import { InvalidAbcError } from '../tunes/abc-source.ts';
import {
  selectInterval,
  transposeAlteration,
  transposeNoteName,
  type Interval,
} from './interval.ts';
import { getAccidental, getAlteration, getDegree, NOTE_LETTERS } from './staff-pitch.ts';
import type { Staff } from './written-bars.ts';

/** In ABC's spelling, which gives the octave of each sign on a treble staff. */
const SHARP_ORDER = ['f', 'c', 'g', 'd', 'A', 'e', 'B'] as const;
const FLAT_ORDER = ['B', 'e', 'A', 'd', 'G', 'c', 'F'] as const;
const NOTE_BY_STAFF_POSITION = NOTE_LETTERS + NOTE_LETTERS.toLowerCase();
/** The root or bass note of a chord symbol, or of an alternative chord after it. */
const CHORD_NOTE = /(^|[/(\n])([A-G][♯♭]?)/g;

/** abcjs sets these fields on note items but declares them only on `AbcElem`. */
type NoteItem = VoiceItemNote & Pick<AbcElem, 'chord' | 'gracenotes'>;
type NoteHead = Pick<AbcElemPitch, 'pitch' | 'verticalPos' | 'accidental'>;

function getKeyAlteration({ accidentals = [] }: KeySignature, staffPosition: number): number {
  const letter = NOTE_LETTERS.charAt(getDegree(staffPosition));
  return getAlteration(accidentals.findLast(({ note }) => note.toUpperCase() === letter)?.acc);
}

function transposeSignature(
  key: KeySignature,
  clef: Staff['clef'],
  semitones: number,
): Accidental[] {
  const interval = selectInterval(key, semitones);
  const clefPosition = clef?.verticalPos ?? 0;
  const clefOctave = Math.round(clefPosition / NOTE_LETTERS.length);

  function buildSign(note: Accidental['note']): Accidental {
    const staffPosition = NOTE_BY_STAFF_POSITION.indexOf(note);
    const writtenPosition = staffPosition - interval.staffSteps;
    const writtenAlteration = getKeyAlteration(key, writtenPosition);
    const alteration = transposeAlteration(writtenPosition, writtenAlteration, interval);
    if (Math.abs(alteration) > 1) {
      throw new InvalidAbcError(`Transposed key signature needs a double accidental: note=${note}`);
    }
    const verticalPos = staffPosition + clefOctave * NOTE_LETTERS.length - clefPosition;
    return { note, acc: getAccidental(alteration), verticalPos };
  }

  return [
    ...FLAT_ORDER.map(buildSign).filter(({ acc }) => getAlteration(acc) < 0),
    ...SHARP_ORDER.map(buildSign).filter(({ acc }) => getAlteration(acc) > 0),
  ];
}

function transposeHead<Head extends NoteHead>(head: Head, interval: Interval): Head {
  const alteration = transposeAlteration(head.pitch, getAlteration(head.accidental), interval);
  return {
    ...head,
    pitch: head.pitch + interval.staffSteps,
    verticalPos: head.verticalPos + interval.staffSteps,
    accidental: head.accidental && getAccidental(alteration),
  };
}

function transposeChordSymbol(chord: ChordProperties, interval: Interval): ChordProperties {
  const isAnnotation = chord.position !== 'default';
  if (isAnnotation) return chord;
  const name = chord.name.replace(CHORD_NOTE, (_match, prefix: string, noteName: string) => {
    const asciiName = transposeNoteName(noteName.replace('♯', '#').replace('♭', 'b'), interval);
    return prefix + asciiName.replaceAll('#', '♯').replaceAll('b', '♭');
  });
  return { ...chord, name };
}

function transposeNote(note: NoteItem, interval: Interval): NoteItem {
  return {
    ...note,
    pitches: note.pitches?.map((head) => transposeHead(head, interval)),
    gracenotes: note.gracenotes?.map((head) => transposeHead(head, interval)),
    chord: note.chord?.map((chord) => transposeChordSymbol(chord, interval)),
  };
}

function transposeStaff(staff: Staff, semitones: number): Staff {
  const { key, clef, voices } = staff;
  // One interval serves the whole staff, because buildAbcDocument ends a line at each key change.
  const interval = selectInterval(key, semitones);

  function transposeItem(item: VoiceItem): VoiceItem {
    if (item.el_type === 'note') return transposeNote(item, interval);
    if (item.el_type === 'key') {
      return { ...item, accidentals: transposeSignature(item, clef, semitones) };
    }
    if (item.el_type === 'bar') {
      return { ...item, chord: item.chord?.map((chord) => transposeChordSymbol(chord, interval)) };
    }
    return item;
  }

  return {
    ...staff,
    key: key && { ...key, accidentals: transposeSignature(key, clef, semitones) },
    voices: voices?.map((voice) => voice.map(transposeItem)),
  };
}

/**
 * Transposes what is drawn of a parsed tune's `lines`; note names and a key's `root` stay as written.
 * abcjs's `visualTranspose` is not used: it leaves a signature's explicit accidentals and cancelling
 * naturals untransposed, and then spells the notes against them.
 * @throws InvalidAbcError when the result needs an accidental that cannot be drawn.
 */
export function transposeLines(lines: TuneLine[], semitones: number): TuneLine[] {
  if (semitones === 0) return lines;
  return lines.map((line) => ({
    ...line,
    staff: line.staff?.map((staff) => transposeStaff(staff, semitones)),
  }));
}
