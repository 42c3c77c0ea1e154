/** Shapes that are painted alike, merged into one SVG path. */
export interface EngravedPath {
  paint: 'staff' | 'fill' | 'stroke';
  pathData: string;
  transform: string | undefined;
}

/** A chord symbol, annotation, ending number or tuplet number. */
export interface EngravedLabel {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  anchor: 'start' | 'middle' | 'end';
}

export interface EngravedShapes {
  paths: EngravedPath[];
  labels: EngravedLabel[];
}

export interface BarExtent {
  barIndex: number;
  left: number;
  width: number;
}

export interface EngravedLine extends EngravedShapes {
  top: number;
  height: number;
  bars: BarExtent[];
}

/**
 * Notation as plain data, in abcjs's units and without colours. It is never serialized to markup,
 * so text from a setting cannot become an element.
 */
export interface Engraving {
  width: number;
  lines: EngravedLine[];
}
