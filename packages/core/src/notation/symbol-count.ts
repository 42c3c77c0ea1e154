import type { AbcElem, TuneLine, VoiceItem } from 'abcjs';
import { countLedgerLines } from './staff-pitch.ts';

/** Five lines and a clef. */
const SYMBOLS_PER_STAFF = 6;

/** abcjs sets these fields on note items but declares them only on `AbcElem`. */
type DrawnItem = VoiceItem & Pick<AbcElem, 'chord' | 'decoration' | 'gracenotes'>;

function countItemSymbols(item: DrawnItem): number {
  if (item.el_type !== 'note') return 1;
  const { rest, pitches = [], gracenotes = [], decoration = [], chord: labels = [] } = item;
  let symbolCount = (rest ? 1 : 0) + gracenotes.length + decoration.length + labels.length;
  for (const { verticalPos, startSlur = [] } of pitches) {
    symbolCount += 1 + countLedgerLines(verticalPos) + startSlur.length;
  }
  return symbolCount;
}

/** Counts what abcjs would draw for a parsed tune's `lines`, in every voice. */
export function countSymbols(lines: TuneLine[]): number {
  const staves = lines.flatMap(({ staff = [] }) => staff);
  return staves
    .flatMap(({ voices = [] }) => voices.flat())
    .reduce((total, item) => total + countItemSymbols(item), staves.length * SYMBOLS_PER_STAFF);
}
