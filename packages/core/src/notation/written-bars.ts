import abcjs from 'abcjs';
import type {
  AbcElem,
  KeySignature,
  Meter,
  TuneLine,
  VoiceItem,
  VoiceItemBar,
  VoiceItemNote,
} from 'abcjs';
import { buildAbcDocument, InvalidAbcError, type AbcSource } from '../tunes/abc-source.ts';
import { PitchReader } from './pitch-reader.ts';

export const QUAVERS_PER_WHOLE_NOTE = 8;
/** No note head or rest stands for more than a dotted breve. */
const MAX_NOTE_QUAVERS = 24;

export type Staff = NonNullable<TuneLine['staff']>[number];
type StaffSignatures = Pick<Staff, 'clef' | 'key' | 'meter'>;

interface WrittenNote {
  /** Null for a rest. A chord is reduced to its highest note. */
  midiPitch: number | null;
  durationQuavers: number;
  isTiedToPrevious: boolean;
}

/** The notes between two bar lines. A pickup counts as a bar. */
export interface WrittenBar {
  index: number;
  notes: WrittenNote[];
  durationQuavers: number;
  /** The length of a full bar under the meter in force. */
  meterQuavers: number;
  /** The clef, key and meter in force at the first note. */
  signatures: StaffSignatures;
  /** The abcjs items from the first note up to the bar line, after any part label. */
  items: VoiceItem[];
  /** Bar lines between the previous note and this bar's first note, such as ":|" and "|:". */
  barLinesBefore: VoiceItemBar[];
  /** The same array as the next bar's `barLinesBefore`. */
  barLinesAfter: VoiceItemBar[];
}

/** abcjs sets the tuplet fields on note items but declares them only on `AbcElem`. */
type NoteItem = VoiceItemNote & Pick<AbcElem, 'tripletMultiplier' | 'endTriplet'>;

/** Whether `item` takes time. Spacers ("y") and zero-length notes never start a bar. */
function hasDuration(item: VoiceItemNote): boolean {
  return item.rest?.type !== 'spacer' && item.duration > 0;
}

function getMaxQuavers({ rest }: VoiceItemNote): number {
  const restBarCount = rest?.text ?? 1;
  return MAX_NOTE_QUAVERS * restBarCount;
}

function getMeterQuavers(meter: Meter | undefined): number {
  const fraction = meter?.value?.[0];
  const wholeNoteCount = fraction ? fraction.num / (fraction.den ?? 1) : 1;
  return (wholeNoteCount > 0 ? wholeNoteCount : 1) * QUAVERS_PER_WHOLE_NOTE;
}

/** Drops the naturals that cancel the previous key, which would repeat on every new line. */
function removeNaturals(key: KeySignature): KeySignature {
  return { ...key, accidentals: key.accidentals?.filter(({ acc }) => acc !== 'natural') };
}

/** Collects the first voice of consecutive staves into bars. */
class BarReader {
  readonly bars: WrittenBar[] = [];
  private readonly pitchReader = new PitchReader();
  private openBar: WrittenBar | null = null;
  private barLines: VoiceItemBar[] = [];
  private partLabels: VoiceItem[] = [];
  private signatures: StaffSignatures = {};
  private tupletRatio = 1;
  private openTie: { staffPosition: number; midiPitch: number } | null = null;

  readStaff({ clef, key, meter = this.signatures.meter, voices }: Staff): void {
    this.signatures = { clef, key: key && removeNaturals(key), meter };
    this.pitchReader.setKey(this.signatures.key);
    for (const item of voices?.[0] ?? []) {
      if (item.el_type === 'clef') this.signatures = { ...this.signatures, clef: item };
      // A key change ends the bar. It also ends the line, so the next staff carries the new key.
      if (item.el_type === 'key') this.openBar = null;
      if (item.el_type === 'meter') this.signatures = { ...this.signatures, meter: item };
      if (item.el_type === 'part' && !this.openBar) this.partLabels.push(item);
      if (item.el_type === 'bar') this.readBarLine(item);
      if (item.el_type === 'note' && hasDuration(item)) this.readNote(item);
      this.openBar?.items.push(item);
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
    const isValidLength = durationQuavers > 0 && durationQuavers <= getMaxQuavers(item);
    if (!isValidLength) {
      throw new InvalidAbcError(`Note has an invalid length: durationQuavers=${durationQuavers}`);
    }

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
      index: this.bars.length,
      notes: [],
      durationQuavers: 0,
      meterQuavers: getMeterQuavers(this.signatures.meter),
      signatures: this.signatures,
      items: this.partLabels,
      barLinesBefore: this.barLines,
      barLinesAfter: [],
    };
    this.barLines = bar.barLinesAfter;
    this.partLabels = [];
    this.bars.push(bar);
    return bar;
  }
}

/** Returns the bars of the first voice of a parsed tune's `lines`, in written order. */
export function readWrittenBars(lines: TuneLine[]): WrittenBar[] {
  const reader = new BarReader();
  for (const line of lines) {
    const staff = line.staff?.[0];
    if (staff) reader.readStaff(staff);
  }
  return reader.bars;
}

/** @throws InvalidAbcError when `source.abc` is too long or does not parse. */
export function parseWrittenBars(source: AbcSource): WrittenBar[] {
  const abcDocument = buildAbcDocument(source);
  try {
    return readWrittenBars(abcjs.parseOnly(abcDocument)[0].lines);
  } catch (cause) {
    throw new InvalidAbcError(`ABC does not parse: ${String(cause)}`, { cause });
  }
}
