import type { WrittenBar } from './written-bars.ts';

export function isRepeatStart(bar: WrittenBar): boolean {
  return bar.barLinesBefore.some(
    ({ type }) => type === 'bar_left_repeat' || type === 'bar_dbl_repeat',
  );
}

export function isRepeatEnd(bar: WrittenBar): boolean {
  return bar.barLinesAfter.some(
    ({ type }) => type === 'bar_right_repeat' || type === 'bar_dbl_repeat',
  );
}

/** Whether a double bar line or a repeat sign follows `bar`. */
export function isSectionEnd(bar: WrittenBar): boolean {
  return bar.barLinesAfter.some(({ type }) => type !== 'bar_thin' && type !== 'bar_invisible');
}

/** Returns the label of the ending that starts at `bar`, such as "1" or "1,3". */
export function getEndingLabel(bar: WrittenBar): string | undefined {
  return bar.barLinesBefore.findLast(({ startEnding }) => startEnding !== undefined)?.startEnding;
}
