const AVERAGE_CHARACTER_WIDTH_EM = 0.58;
export const LINE_HEIGHT_EM = 1.2;

/** React Native cannot measure text synchronously, so the width is estimated from its length. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * AVERAGE_CHARACTER_WIDTH_EM;
}
