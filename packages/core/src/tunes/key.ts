/** ABC reads the first three letters of a mode, in any case. */
const MODE_BY_ABBREVIATION = new Map([
  ['', 'major'],
  ['maj', 'major'],
  ['ion', 'major'],
  ['m', 'minor'],
  ['min', 'minor'],
  ['aeo', 'minor'],
  ['dor', 'dorian'],
  ['mix', 'mixolydian'],
  ['lyd', 'lydian'],
  ['phr', 'phrygian'],
  ['loc', 'locrian'],
]);
const KEY = /^([A-G])([b#]?)\s*([a-z]*)$/i;

/** Returns the stored form of a key ("E dor" gives "Edorian"), or null when `text` is not a key. */
export function parseKey(text: string): string | null {
  const asciiText = text.trim().replace('♭', 'b').replace('♯', '#');
  const [, letter, accidental = '', modeName = ''] = KEY.exec(asciiText) ?? [];
  const mode = MODE_BY_ABBREVIATION.get(modeName.slice(0, 3).toLowerCase());
  if (letter === undefined || mode === undefined) return null;
  return `${letter.toUpperCase()}${accidental.toLowerCase()}${mode}`;
}
