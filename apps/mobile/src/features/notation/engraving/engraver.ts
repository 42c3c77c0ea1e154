import { extractIncipitSource, selectIncipitBars } from '@tune-tracker/core/notation/incipit.ts';
import { breakLinesAtPhrases } from '@tune-tracker/core/notation/line-breaks.ts';
import { estimateLineWidth } from '@tune-tracker/core/notation/line-width.ts';
import { buildStaffLines } from '@tune-tracker/core/notation/staff-lines.ts';
import { countSymbols } from '@tune-tracker/core/notation/symbol-count.ts';
import { transposeLines } from '@tune-tracker/core/notation/transpose-lines.ts';
import { readWrittenBars, type WrittenBar } from '@tune-tracker/core/notation/written-bars.ts';
import {
  assertWithinLimit,
  buildAbcDocument,
  InvalidAbcError,
  type AbcSource,
} from '@tune-tracker/core/tunes/abc-source.ts';
import abcjs, { type AbcVisualParams, type TuneObject } from 'abcjs';
import type { DrawnElement, NotationDom } from '../../../adapters/notation-dom/notation-dom.ts';
import type { Engraving } from './engraving.ts';
import { measureLines } from './line-geometry.ts';
import { listLineGroups, readShapes } from './svg-shapes.ts';

/** Notation is drawn up to a fifth smaller than requested if that keeps a phrase on one line. */
const MAX_STAFF_WIDTH_RATIO = 1.25;
/** Covers the usual error of `estimateLineWidth`, so that few settings are drawn twice. */
const ESTIMATE_MARGIN_RATIO = 1.03;
/** abcjs multiplies `formatting.staffwidth` by this. */
const UNITS_PER_FORMATTING_POINT = 1.33;
/** A line may exceed the others' width by this much, including the right padding, without looking uneven. */
const MAX_LINE_OVERFLOW = 8;
const INCIPIT_STAFF_WIDTH = 350;
/** Bounds the time for which engraving blocks the JavaScript thread. A two-part tune has about 170. */
const MAX_SYMBOL_COUNT = 2_000;
/** About 12 staves. Android draws each line into one bitmap, whose size is limited. */
const MAX_LINE_HEIGHT = 1_000;
/** A bar with more notes is a passage without bar lines, which is illegible on one line. */
const MAX_BAR_NOTE_COUNT = 40;

const DRAWING_OPTIONS: AbcVisualParams = {
  ariaLabel: '',
  // Hairlines vanish at phone scale without this.
  lineThickness: 0.15,
  paddingleft: 0,
  paddingright: 3,
  selectTypes: ['note', 'bar'],
  format: {
    stretchlast: 1,
    gchordfont: 'sans-serif 11',
    annotationfont: 'sans-serif 10',
    partsfont: 'sans-serif 11',
    repeatfont: 'sans-serif 10',
    tripletfont: 'sans-serif 9',
  },
};

function readEngraving(tune: TuneObject, svg: DrawnElement): Engraving {
  const width = Number(svg.getAttribute('width'));
  const lineGroups = listLineGroups(svg);
  const lines = measureLines(tune, width).flatMap((geometry, lineIndex) => {
    assertWithinLimit('lineHeight', Math.round(geometry.height), MAX_LINE_HEIGHT);
    const lineGroup = lineGroups[lineIndex];
    return lineGroup ? { ...geometry, ...readShapes(lineGroup, width) } : [];
  });
  return { width, lines };
}

/** `layOutTune` modifies the tune between parsing and drawing. */
function drawTune(
  notationDom: NotationDom,
  source: AbcSource,
  layOutTune: (tune: TuneObject) => void,
): Engraving {
  return notationDom.runWithContainer(({ id, element }) => {
    const [tune] = abcjs.renderAbc(id, buildAbcDocument(source), {
      ...DRAWING_OPTIONS,
      afterParsing(parsedTune) {
        assertWithinLimit('symbolCount', countSymbols(parsedTune.lines), MAX_SYMBOL_COUNT);
        layOutTune(parsedTune);
        return parsedTune;
      },
    });
    const svg = element.children[0];
    if (!svg || tune.lines.length === 0) throw new InvalidAbcError('ABC contains no bars');
    return readEngraving(tune, svg);
  });
}

function setStaffWidth(tune: TuneObject, staffWidth: number): void {
  tune.formatting.staffwidth = staffWidth / UNITS_PER_FORMATTING_POINT;
}

function isUnbarredPassage({ notes }: WrittenBar): boolean {
  return notes.length > MAX_BAR_NOTE_COUNT;
}

function hasSeveralVoices(tune: TuneObject): boolean {
  return tune.lines.some(({ staff = [] }) => staff.flatMap(({ voices = [] }) => voices).length > 1);
}

interface SettingLayout {
  /** In abcjs's units, in which a staff is 31 high. The result can be wider. */
  staffWidth: number;
  transpositionSemitones: number;
}

/**
 * Engraves a whole setting with its lines broken at phrases. A setting for several voices, or
 * without bar lines, keeps the lines that it was typed with.
 * @throws InvalidAbcError, or an error from abcjs, when `source` cannot be drawn.
 */
export function engraveSetting(
  notationDom: NotationDom,
  source: AbcSource,
  layout: SettingLayout,
): Engraving {
  const maxLineWidth = layout.staffWidth * MAX_STAFF_WIDTH_RATIO;
  let staffWidth = layout.staffWidth;

  function layOutSetting(tune: TuneObject): void {
    tune.lines = transposeLines(tune.lines, layout.transpositionSemitones);
    const bars = readWrittenBars(tune.lines);
    if (!hasSeveralVoices(tune) && !bars.some(isUnbarredPassage)) {
      const barsByLine = breakLinesAtPhrases(bars, maxLineWidth);
      const estimatedWidth = Math.max(...barsByLine.map(estimateLineWidth));
      staffWidth = Math.max(staffWidth, estimatedWidth * ESTIMATE_MARGIN_RATIO);
      tune.lines = buildStaffLines(barsByLine);
    }
    setStaffWidth(tune, staffWidth);
  }

  const engraving = drawTune(notationDom, source, layOutSetting);
  if (engraving.width <= staffWidth + MAX_LINE_OVERFLOW) return engraving;
  // One line is wider than estimated, so the others are stretched to match it.
  staffWidth = engraving.width;
  return drawTune(notationDom, source, layOutSetting);
}

/**
 * Engraves the opening bars of a setting on one line, at least INCIPIT_STAFF_WIDTH wide.
 * @throws InvalidAbcError, or an error from abcjs, when `source` cannot be drawn.
 */
export function engraveIncipit(notationDom: NotationDom, source: AbcSource): Engraving {
  return drawTune(notationDom, extractIncipitSource(source), (tune) => {
    const bars = selectIncipitBars(readWrittenBars(tune.lines));
    tune.lines = buildStaffLines([bars]);
    setStaffWidth(tune, Math.max(INCIPIT_STAFF_WIDTH, estimateLineWidth(bars)));
  });
}
