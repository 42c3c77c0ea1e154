/** A setting's notation as the archive stores it: a headerless body with unit note length 1/8. */
export interface AbcSource {
  abc: string;
  /** Tonic followed by the lower-case mode name, such as "Edorian". */
  key: string;
  meter: string;
}

/** The longest body that is parsed, in UTF-16 code units. A two-part tune has about 300. */
export const MAX_ABC_LENGTH = 10_000;
/** The time that abcjs takes on a malformed line grows with the square of its length. */
export const MAX_ABC_LINE_LENGTH = 1_000;
/** abcjs copies the whole line for each voice overlay ("&"). */
export const MAX_ABC_OVERLAY_COUNT = 40;

/** A setting's ABC cannot be turned into notes or notation; the message names the cause. */
export class InvalidAbcError extends Error {}

export class OversizedAbcError extends InvalidAbcError {}

const COMMENT = /(?<!\\)%.*/s;
/** Moved to a line of its own, because abcjs transposes an inline key change wrongly. */
const INLINE_KEY_FIELD = /\[(K:[^[\]]*)\]/;
/** A field other than key, unit length, meter, part or voice. */
const IGNORED_FIELD = /^(?![KLMPV])[A-Za-z+]:/;
/** A layout directive, or a field without its closing bracket. */
const IGNORED_INLINE_FIELD = /\[I:[^\]]*\]|\[[A-Za-z]:[^\]]*$/g;
/** After a continuation mark or U+0012, abcjs carries an unfinished note into the next tune. */
const CONTROL_CHARACTER_OR_CONTINUATION = /\p{Cc}|\\[\s\\\p{Cc}]*$/gu;
/** abcjs reads a line that starts with "A:|" as an A: field. */
const LEADING_NOTE_AND_REPEAT = /^([A-Ga-gz]):(?=[|:])/;

function cleanLine(line: string): string {
  return line
    .replace(IGNORED_INLINE_FIELD, '')
    .replace(CONTROL_CHARACTER_OR_CONTINUATION, ' ')
    .trim()
    .replace(LEADING_NOTE_AND_REPEAT, '$1 :');
}

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new OversizedAbcError(`ABC is too large: ${name}=${value}, limit=${limit}`);
  }
}

/**
 * Returns the music of `source.abc` behind the header fields that an ABC parser needs. Comments,
 * lyrics and directives are dropped, and so are blank lines, which would end the tune.
 * @throws OversizedAbcError when one of the MAX_ABC limits is exceeded.
 */
export function buildAbcDocument({ abc, key, meter }: AbcSource): string {
  assertWithinLimit('length', abc.length, MAX_ABC_LENGTH);
  assertWithinLimit('overlayCount', abc.split('&').length - 1, MAX_ABC_OVERLAY_COUNT);
  const lines = abc.split(/[\r\n]+/).map((line) => line.replace(COMMENT, ''));
  for (const line of lines) assertWithinLimit('lineLength', line.length, MAX_ABC_LINE_LENGTH);

  const musicLines = lines
    .flatMap((line) => line.split(INLINE_KEY_FIELD))
    .map(cleanLine)
    .filter((line) => line !== '' && !IGNORED_FIELD.test(line));
  return `X:1\nM:${meter}\nL:1/8\nK:${key}\n${musicLines.join('\n')}\n`;
}
