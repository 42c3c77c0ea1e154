/** A setting's notation as the archive stores it: a headerless body with unit note length 1/8. */
export interface AbcSource {
  abc: string;
  /** Tonic followed by the lower-case mode name, such as "Edorian". */
  key: string;
  meter: string;
}

/** The longest body that is parsed, in UTF-16 code units. A two-part tune has about 300. */
export const MAX_ABC_LENGTH = 10_000;

/** A setting's ABC cannot be turned into notes or notation; the message names the cause. */
export class InvalidAbcError extends Error {}

const COMMENT = /(?<!\\)%.*/s;
const LINE_CONTINUATION = /\\$/;
/** Moved to a line of its own, because abcjs transposes an inline key change wrongly. */
const INLINE_KEY_FIELD = /\[(K:[^[\]\n]*)\]/;
/** A field other than key, unit length, meter, part or voice. */
const IGNORED_FIELD = /^(?![KLMPV])[A-Za-z+]:/;

/** Separates a line's first note from a repeat sign, because abcjs reads "A:|" as an A: field. */
function escapeFieldLookalike(line: string): string {
  return line.replace(/^([A-Ga-gz]):(?=[|:])/, '$1 :');
}

/** Returns the lines of `abc` that carry music. A blank line would end the tune, so none is kept. */
function listMusicLines(abc: string): string[] {
  return abc
    .split(/[\r\n]+/)
    .flatMap((line) => line.replace(COMMENT, '').split(INLINE_KEY_FIELD))
    .map((line) => line.trim().replace(LINE_CONTINUATION, ''))
    .map(escapeFieldLookalike)
    .filter((line) => line !== '' && !IGNORED_FIELD.test(line));
}

/**
 * Returns the music of `source.abc` behind the header fields that an ABC parser needs.
 * @throws InvalidAbcError when `source.abc` is longer than MAX_ABC_LENGTH.
 */
export function buildAbcDocument(source: AbcSource): string {
  if (source.abc.length > MAX_ABC_LENGTH) {
    throw new InvalidAbcError(
      `ABC is too long: length=${source.abc.length}, limit=${MAX_ABC_LENGTH}`,
    );
  }
  return `X:1\nM:${source.meter}\nL:1/8\nK:${source.key}\n${listMusicLines(source.abc).join('\n')}\n`;
}
