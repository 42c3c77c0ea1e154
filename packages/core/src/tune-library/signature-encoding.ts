const FIRST_CHARACTER_CODE = '0'.charCodeAt(0);

/**
 * Returns one character per interval, in the order 0, -1, 1, -2, 2 and so on. The text is less
 * than half the length of a JSON array, and a phone stores it without parsing it.
 */
export function encodePitchSignature(intervals: number[]): string {
  const offsets = intervals.map((interval) => (interval < 0 ? -2 * interval - 1 : 2 * interval));
  return String.fromCharCode(...offsets.map((offset) => FIRST_CHARACTER_CODE + offset));
}

export function decodePitchSignature(text: string): Int8Array {
  const intervals = new Int8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    const offset = text.charCodeAt(index) - FIRST_CHARACTER_CODE;
    intervals[index] = offset % 2 === 0 ? offset / 2 : -(offset + 1) / 2;
  }
  return intervals;
}
