/** The app's mark: two beamed quavers whose heads are spirals, as on the stones at Newgrange. */

export const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;

const STROKE_WIDTH = 40;
const HEAD_RADIUS = 140;
/** Each half turn is this much smaller in radius, so neighbouring turns are twice this far apart. */
const RADIUS_STEP = 34;
const HALF_TURN_COUNT = 4;
const BEAM_THICKNESS = 112;
const BEAM_CORNER_RADIUS = 20;

interface Quaver {
  stemX: number;
  stemTopY: number;
  headY: number;
}

const LEFT_QUAVER: Quaver = { stemX: 452, stemTopY: 268, headY: 684 };
const RIGHT_QUAVER: Quaver = { stemX: 812, stemTopY: 188, headY: 604 };

interface MarkColors {
  notes: string;
  beam: string;
}

/** One line runs down the stem and winds inwards in semicircles. */
function getQuaverPath({ stemX, stemTopY, headY }: Quaver): string {
  const arcs = Array.from({ length: HALF_TURN_COUNT }, (_value, index) => {
    const radius = HEAD_RADIUS - index * RADIUS_STEP;
    const direction = index % 2 === 0 ? -1 : 1;
    return `a${radius} ${radius} 0 0 1 ${direction * 2 * radius} 0`;
  });
  return `M${stemX} ${stemTopY + STROKE_WIDTH}V${headY}${arcs.join('')}`;
}

function getBeamPath(): string {
  const height = BEAM_THICKNESS - 2 * BEAM_CORNER_RADIUS;
  const left = LEFT_QUAVER;
  const right = RIGHT_QUAVER;
  return `M${left.stemX} ${left.stemTopY}L${right.stemX} ${right.stemTopY}v${height}L${left.stemX} ${left.stemTopY + height}Z`;
}

export function drawMark(colors: MarkColors, scale: number): string {
  return `
    <g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(${-CENTER} ${-CENTER})"
       stroke-linecap="round" stroke-linejoin="round">
      <path d="${getQuaverPath(LEFT_QUAVER)}${getQuaverPath(RIGHT_QUAVER)}"
            fill="none" stroke="${colors.notes}" stroke-width="${STROKE_WIDTH}" />
      <path d="${getBeamPath()}"
            fill="${colors.beam}" stroke="${colors.beam}" stroke-width="${2 * BEAM_CORNER_RADIUS}" />
    </g>`;
}

export function drawBackground(topColor: string, bottomColor: string): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}" /><stop offset="1" stop-color="${bottomColor}" />
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)" />`;
}
