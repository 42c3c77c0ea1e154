import { readWrittenBars, type WrittenBar } from '@tune-tracker/core/notation/written-bars.ts';
import type { AbcElem, AbsoluteElement, TuneObject, VoiceItem } from 'abcjs';
import type { BarExtent, EngravedLine, EngravedShapes } from './engraving.ts';

/** abcjs's line bounds leave out part of the clef, slurs and steep beams. */
const LINE_MARGIN = 6;
const BAR_LEFT_MARGIN = 6;

type LineGeometry = Omit<EngravedLine, keyof EngravedShapes>;

/** abcjs links each visible item to its layout while drawing. */
function getLayout(item: VoiceItem & Pick<AbcElem, 'abselem'>): AbsoluteElement[] {
  return item.abselem ? [item.abselem] : [];
}

/** Returns the extent of the part of `bar` that is among `lineItems`, if there is one. */
function measureBar(bar: WrittenBar, lineItems: Set<VoiceItem>, staffWidth: number): BarExtent[] {
  const isOnLine = (item: VoiceItem) => lineItems.has(item);
  const [firstNote] = bar.items
    .filter((item) => item.el_type === 'note' && isOnLine(item))
    .flatMap(getLayout);
  if (!firstNote) return [];
  const [barLine] = bar.barLinesAfter.filter(isOnLine).flatMap(getLayout);
  // `extraw` is the negative offset of any accidental or grace notes.
  const left = firstNote.x + firstNote.extraw - BAR_LEFT_MARGIN;
  return [{ barIndex: bar.index, left, width: (barLine?.x ?? staffWidth) - left }];
}

/** Returns where each line of a drawn `tune` lies, and where its bars are. */
export function measureLines(tune: TuneObject, staffWidth: number): LineGeometry[] {
  const bars = readWrittenBars(tune.lines);
  const staffPositionsByLayout = new Map(
    tune.getSelectableArray().map(({ absEl, staffPos }) => [absEl, staffPos]),
  );
  return tune.lines
    .flatMap(({ staff }) => (staff ? [staff.flatMap(({ voices = [] }) => voices.flat())] : []))
    .map((items, lineIndex) => {
      const [position] = items
        .flatMap(getLayout)
        .flatMap((layout) => staffPositionsByLayout.get(layout) ?? []);
      if (!position) throw new Error(`Line has no visible notes: lineIndex=${lineIndex}`);
      const lineItems = new Set(items);
      return {
        top: position.top - LINE_MARGIN,
        height: position.height + 2 * LINE_MARGIN,
        bars: bars.flatMap((bar) => measureBar(bar, lineItems, staffWidth)),
      };
    });
}
