import abcjs from 'abcjs';
import type { AbcElem, Meter, Staff, TuneObject, VoiceItemBar, VoiceItemNote } from 'abcjs';
import { InvalidAbcError } from '../tunes/abc-source.ts';
import { PitchReader } from './pitch-reader.ts';

const QUAVERS_PER_WHOLE_NOTE = 8;

export interface WrittenNote {
  /** Null for a rest. A chord is reduced to its highest note. */
  midiPitch: number | null;
  durationQuavers: number;
  isTiedToPrevious: boolean;
}

/** The notes between two bar lines. A pickup counts as a bar. */
export interface WrittenBar {
  notes: WrittenNote[];
  durationQuavers: number;
  /** The length of a full bar under the meter in force. */
  meterQuavers: number;
  /** Bar lines between the previous note and this bar's first note, such as ":|" and "|:". */
  barLinesBefore: VoiceItemBar[];
  /** The same array as the next bar's `barLinesBefore`. */
  barLinesAfter: VoiceItemBar[];
}

/** abcjs sets the tuplet fields on note items but declares them only on `AbcElem`. */
type NoteItem = VoiceItemNote & Pick<AbcElem, 'tripletMultiplier' | 'endTriplet'>;

/** Whether `item` takes time. Spacers ("y") and zero-length notes belong to no bar. */
export function hasDuration(item: VoiceItemNote): boolean {
  return item.rest?.type !== 'spacer' && item.duration > 0;
}

function getMeterQuavers(meter: Meter): number {
  const fraction = meter.value?.[0];
  const wholeNoteCount = fraction ? fraction.num / (fraction.den ?? 1) : 1;
  return (wholeNoteCount > 0 ? wholeNoteCount : 1) * QUAVERS_PER_WHOLE_NOTE;
}

/** Collects the first voice of consecutive staves into bars. */
class BarReader {
  readonly bars: WrittenBar[] = [];
  private readonly pitchReader = new PitchReader();
  private openBar: WrittenBar | null = null;
  private barLines: VoiceItemBar[] = [];
  private meterQuavers = QUAVERS_PER_WHOLE_NOTE;
  private tupletRatio = 1;
  private openTie: { staffPosition: number; midiPitch: number } | null = null;

  readStaff(staff: Staff): void {
    if (staff.key) this.pitchReader.setKey(staff.key);
    if (staff.meter) this.meterQuavers = getMeterQuavers(staff.meter);
    for (const item of staff.voices?.[0] ?? []) {
      if (item.el_type === 'key') this.pitchReader.setKey(item);
      if (item.el_type === 'meter') this.meterQuavers = getMeterQuavers(item);
      if (item.el_type === 'bar') this.readBarLine(item);
      if (item.el_type === 'note' && hasDuration(item)) this.readNote(item);
    }
  }

  private readBarLine(barLine: VoiceItemBar): void {
    this.barLines.push(barLine);
    this.openBar = null;
    this.tupletRatio = 1;
    this.pitchReader.clearBarAccidentals();
  }

  private readNote(item: NoteItem): void {
    this.tupletRatio = item.tripletMultiplier ?? this.tupletRatio;
    const durationQuavers = item.duration * this.tupletRatio * QUAVERS_PER_WHOLE_NOTE;
    if (item.endTriplet) this.tupletRatio = 1;

    this.openBar ??= this.startBar();
    this.openBar.notes.push({ durationQuavers, ...this.readPitch(item) });
    this.openBar.durationQuavers += durationQuavers;
  }

  private readPitch({ pitches = [] }: NoteItem): Omit<WrittenNote, 'durationQuavers'> {
    const tie = this.openTie;
    this.openTie = null;
    const staffPosition = Math.max(...pitches.map(({ pitch }) => pitch));
    const head = pitches.find(({ pitch }) => pitch === staffPosition);
    if (head === undefined) return { midiPitch: null, isTiedToPrevious: false };

    // A tie carries its accidental over a bar line; a tie between different pitches is a slur.
    const midiPitch =
      tie?.staffPosition === staffPosition && head.accidental === undefined
        ? tie.midiPitch
        : this.pitchReader.readMidiPitch(staffPosition, head.accidental);
    if (head.startTie) this.openTie = { staffPosition, midiPitch };
    return { midiPitch, isTiedToPrevious: tie?.midiPitch === midiPitch };
  }

  private startBar(): WrittenBar {
    const bar: WrittenBar = {
      notes: [],
      durationQuavers: 0,
      meterQuavers: this.meterQuavers,
      barLinesBefore: this.barLines,
      barLinesAfter: [],
    };
    this.barLines = bar.barLinesAfter;
    this.bars.push(bar);
    return bar;
  }
}

function parseAbcDocument(abcDocument: string): TuneObject {
  try {
    return abcjs.parseOnly(abcDocument)[0];
  } catch (cause) {
    throw new InvalidAbcError(`ABC does not parse: ${String(cause)}`, { cause });
  }
}

/**
 * Returns the bars of the first voice of `abcDocument`, in written order.
 * @throws InvalidAbcError when the document does not parse.
 */
export function parseWrittenBars(abcDocument: string): WrittenBar[] {
  const reader = new BarReader();
  for (const line of parseAbcDocument(abcDocument).lines) {
    const staff = line.staff?.[0];
    if (staff) reader.readStaff(staff);
  }
  return reader.bars;
}
