import { extractIncipitSource, selectIncipitBars } from '@tune-tracker/core/notation/incipit.ts';
import { breakLinesAtPhrases } from '@tune-tracker/core/notation/line-breaks.ts';
import { estimateLineWidth } from '@tune-tracker/core/notation/line-width.ts';
import { buildStaffLines } from '@tune-tracker/core/notation/staff-lines.ts';
import { transposeLines } from '@tune-tracker/core/notation/transpose-lines.ts';
import { readWrittenBars, type WrittenBar } from '@tune-tracker/core/notation/written-bars.ts';
import {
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
/** A line may pass the others by this much, including the right padding, without looking uneven. */
const MAX_LINE_OVERFLOW = 8;
const INCIPIT_STAFF_WIDTH = 350;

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
    const lineGroup = lineGroups[lineIndex];
    return lineGroup ? { ...geometry, ...readShapes(lineGroup, width) } : [];
  });
  return { width, lines };
}

function drawTune(
  notationDom: NotationDom,
  source: AbcSource,
  options: AbcVisualParams,
): Engraving {
  return notationDom.runWithContainer(({ id, element }) => {
    const [tune] = abcjs.renderAbc(id, buildAbcDocument(source), {
      ...DRAWING_OPTIONS,
      ...options,
    });
    const svg = element.children[0];
    if (!svg || tune.lines.length === 0) throw new InvalidAbcError('ABC contains no bars');
    return readEngraving(tune, svg);
  });
}

function replaceLines(
  tune: TuneObject,
  barsByLine: WrittenBar[][],
  staffWidth: number,
): TuneObject {
  tune.lines = buildStaffLines(barsByLine);
  tune.formatting.staffwidth = staffWidth / UNITS_PER_FORMATTING_POINT;
  return tune;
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
 * Engraves a whole setting with its lines broken at phrases. A setting for several voices keeps
 * the lines that it was typed with.
 * @throws InvalidAbcError, or an error from abcjs, when `source` cannot be drawn.
 */
export function engraveSetting(
  notationDom: NotationDom,
  source: AbcSource,
  layout: SettingLayout,
): Engraving {
  const maxLineWidth = layout.staffWidth * MAX_STAFF_WIDTH_RATIO;
  let staffWidth = layout.staffWidth;

  function prepareLines(tune: TuneObject): TuneObject {
    tune.lines = transposeLines(tune.lines, layout.transpositionSemitones);
    if (hasSeveralVoices(tune)) return tune;
    const barsByLine = breakLinesAtPhrases(readWrittenBars(tune.lines), maxLineWidth);
    const estimatedWidth = Math.max(...barsByLine.map(estimateLineWidth));
    staffWidth = Math.max(staffWidth, estimatedWidth * ESTIMATE_MARGIN_RATIO);
    return replaceLines(tune, barsByLine, staffWidth);
  }

  function drawSetting(): Engraving {
    return drawTune(notationDom, source, {
      staffwidth: staffWidth,
      afterParsing: prepareLines,
    });
  }

  const engraving = drawSetting();
  if (engraving.width <= staffWidth + MAX_LINE_OVERFLOW) return engraving;
  // One line is wider than estimated, so the others are stretched to match it.
  staffWidth = engraving.width;
  return drawSetting();
}

/**
 * Engraves the opening bars of a setting on one line, at least INCIPIT_STAFF_WIDTH wide.
 * @throws InvalidAbcError, or an error from abcjs, when `source` cannot be drawn.
 */
export function engraveIncipit(notationDom: NotationDom, source: AbcSource): Engraving {
  return drawTune(notationDom, extractIncipitSource(source), {
    afterParsing(tune) {
      const bars = selectIncipitBars(readWrittenBars(tune.lines));
      return replaceLines(tune, [bars], Math.max(INCIPIT_STAFF_WIDTH, estimateLineWidth(bars)));
    },
  });
}
