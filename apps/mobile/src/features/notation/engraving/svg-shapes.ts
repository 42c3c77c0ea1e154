import type { DrawnElement } from '../../../adapters/notation-dom/notation-dom.ts';
import { estimateTextWidth, LINE_HEIGHT_EM } from '../../../adapters/notation-dom/text-metrics.ts';
import type { EngravedLabel, EngravedPath, EngravedShapes } from './engraving.ts';

/**
 * Overlapping shapes of opposite winding leave a hole when they share a path, so shapes that cross
 * each other go on separate layers. The keys are abcjs's `data-name` values; beams have none.
 */
const LAYERS_BY_SHAPE_NAME = new Map([
  [null, 'beams'],
  ['ledger', 'beams'],
  ['stem', 'stems'],
  ['bar', 'stems'],
  ['slur', 'slurs'],
  ['tie', 'slurs'],
]);

const FRACTION_AFTER_ANCHOR = { start: 1, middle: 0.5, end: 0 };

function isStaffGroup(element: DrawnElement): boolean {
  return element.children[0]?.getAttribute('class') === 'abcjs-top-line';
}

/** Returns the group of each line of music in the `<svg>` that abcjs drew. */
export function listLineGroups(svg: DrawnElement): DrawnElement[] {
  return Array.from(svg.children).filter((group) => Array.from(group.children).some(isStaffGroup));
}

function readLabels(textElement: DrawnElement): EngravedLabel[] {
  const fontSize = Number(textElement.getAttribute('font-size'));
  const anchor = textElement.getAttribute('text-anchor');
  return Array.from(textElement.children, (line, lineIndex) => ({
    text: line.textContent ?? '',
    x: Number(textElement.getAttribute('x')),
    y: Number(textElement.getAttribute('y')) + lineIndex * fontSize * LINE_HEIGHT_EM,
    fontSize,
    anchor: anchor === 'middle' || anchor === 'end' ? anchor : 'start',
  }));
}

/** abcjs lets a direction such as "D.C." at the last bar line run past the end of the staff. */
function clampLabel(label: EngravedLabel, staffWidth: number): EngravedLabel {
  const widthAfterAnchor =
    estimateTextWidth(label.text, label.fontSize) * FRACTION_AFTER_ANCHOR[label.anchor];
  return { ...label, x: Math.max(0, Math.min(label.x, staffWidth - widthAfterAnchor)) };
}

/** Flattens a line's hundred or so elements into a few paths, since each becomes a native view. */
export function readShapes(lineGroup: DrawnElement, staffWidth: number): EngravedShapes {
  const pathsByKey = new Map<string, EngravedPath>();
  const labels: EngravedLabel[] = [];

  function mergePath(element: DrawnElement, fillPaint: 'staff' | 'fill'): void {
    const paint = element.getAttribute('stroke') === 'currentColor' ? 'stroke' : fillPaint;
    const layer = LAYERS_BY_SHAPE_NAME.get(element.getAttribute('data-name')) ?? 'glyphs';
    const transform = element.getAttribute('transform') ?? undefined;
    const key = `${paint} ${layer} ${transform ?? ''}`;
    const path = pathsByKey.get(key) ?? { paint, pathData: '', transform };
    path.pathData += element.getAttribute('d') ?? '';
    pathsByKey.set(key, path);
  }

  function visitGroup(group: DrawnElement): void {
    const fillPaint = isStaffGroup(group) ? 'staff' : 'fill';
    for (const child of Array.from(group.children)) {
      if (child.tagName === 'g') visitGroup(child);
      if (child.tagName === 'path') mergePath(child, fillPaint);
      if (child.tagName === 'text') labels.push(...readLabels(child));
    }
  }

  visitGroup(lineGroup);
  return {
    paths: [...pathsByKey.values()],
    labels: labels.map((label) => clampLabel(label, staffWidth)),
  };
}
