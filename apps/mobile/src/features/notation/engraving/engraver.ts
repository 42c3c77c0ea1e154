import { extractIncipitSource, selectIncipitBars } from '@tune-tracker/core/notation/incipit.ts';
import { breakLinesAtPhrases } from '@tune-tracker/core/notation/line-breaks.ts';
import { estimateLineWidth } from '@tune-tracker/core/notation/line-width.ts';
import { buildStaffLines } from '@tune-tracker/core/notation/staff-lines.ts';
import { readWrittenBars, type WrittenBar } from '@tune-tracker/core/notation/written-bars.ts';
import { buildAbcDocument, type AbcSource } from '@tune-tracker/core/tunes/abc-source.ts';
import abcjs, { type AbcVisualParams, type TuneObject } from 'abcjs';
import type { DrawnElement, NotationDom } from '../../../adapters/notation-dom/notation-dom.ts';
import type { Engraving } from './engraving.ts';
import { measureLines } from './line-geometry.ts';
import { listLineGroups, readShapes } from './svg-shapes.ts';

/** Notation is drawn up to a fifth smaller than requested if that keeps a phrase on one line. */
const MAX_STAFF_WIDTH_RATIO = 1.25;
/** abcjs multiplies `formatting.staffwidth` by this. */
const UNITS_PER_FORMATTING_POINT = 1.33;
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

function readEngraving(tune: TuneObject, container: DrawnElement): Engraving | null {
  const [svg] = Array.from(container.children);
  if (!svg) return null;
  const width = Number(svg.getAttribute('width'));
  const lineGroups = listLineGroups(svg);
  const lines = measureLines(tune, width).flatMap((geometry, lineIndex) => {
    const lineGroup = lineGroups[lineIndex];
    return lineGroup ? { ...geometry, ...readShapes(lineGroup, width) } : [];
  });
  return lines.length > 0 ? { width, lines } : null;
}

function drawTune(
  notationDom: NotationDom,
  source: AbcSource,
  options: AbcVisualParams,
): Engraving | null {
  return notationDom.runWithContainer(({ id, element }) => {
    try {
      const [tune] = abcjs.renderAbc(id, buildAbcDocument(source), {
        ...DRAWING_OPTIONS,
        ...options,
      });
      return readEngraving(tune, element);
    } catch {
      // abcjs throws plain TypeErrors on some malformed ABC. The caller displays the text instead.
      return null;
    }
  });
}

function replaceLines(
  tune: TuneObject,
  barsByLine: WrittenBar[][],
  minStaffWidth: number,
): TuneObject {
  const staffWidth = Math.max(minStaffWidth, ...barsByLine.map(estimateLineWidth));
  tune.lines = buildStaffLines(barsByLine);
  tune.formatting.staffwidth = staffWidth / UNITS_PER_FORMATTING_POINT;
  return tune;
}

function hasSeveralVoices(tune: TuneObject): boolean {
  return tune.lines.some(({ staff = [] }) => staff.flatMap(({ voices = [] }) => voices).length > 1);
}

export interface SettingLayout {
  /** In abcjs's units, in which a staff is 31 high. The result can be wider. */
  staffWidth: number;
  transpositionSemitones: number;
}

/**
 * Engraves a whole setting with its lines broken at phrases. A setting for several voices keeps
 * the lines that it was typed with.
 * Returns null when `source` cannot be drawn.
 */
export function engraveSetting(
  notationDom: NotationDom,
  source: AbcSource,
  { staffWidth, transpositionSemitones }: SettingLayout,
): Engraving | null {
  return drawTune(notationDom, source, {
    staffwidth: staffWidth,
    visualTranspose: transpositionSemitones,
    afterParsing(tune) {
      if (hasSeveralVoices(tune)) return tune;
      const bars = readWrittenBars(tune.lines);
      return replaceLines(
        tune,
        breakLinesAtPhrases(bars, staffWidth * MAX_STAFF_WIDTH_RATIO),
        staffWidth,
      );
    },
  });
}

/**
 * Engraves the opening bars of a setting on one line, at least INCIPIT_STAFF_WIDTH wide.
 * Returns null when `source` cannot be drawn.
 */
export function engraveIncipit(notationDom: NotationDom, source: AbcSource): Engraving | null {
  return drawTune(notationDom, extractIncipitSource(source), {
    afterParsing(tune) {
      return replaceLines(
        tune,
        [selectIncipitBars(readWrittenBars(tune.lines))],
        INCIPIT_STAFF_WIDTH,
      );
    },
  });
}
