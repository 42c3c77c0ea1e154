import { distance } from 'fastest-levenshtein';

/** A shorter text with an error resembles the start of too many words. */
const UNFINISHED_WORD_MIN_LENGTH = 6;
const TWO_ERRORS_MIN_LENGTH = 9;

/** An error is one wrong, extra or missing letter, or two neighbouring letters swapped. */
function hasAtMostOneError(typedWord: string, word: string): boolean {
  const mayBeUnfinished = typedWord.length >= UNFINISHED_WORD_MIN_LENGTH;
  if (word.length < typedWord.length - 1) return false;
  if (word.length > typedWord.length + 1 && !mayBeUnfinished) return false;

  let errorIndex = 0;
  while (errorIndex < typedWord.length && typedWord[errorIndex] === word[errorIndex]) errorIndex++;

  function isRestEqual(typedSkipCount: number, skipCount: number): boolean {
    const offset = skipCount - typedSkipCount;
    for (let index = errorIndex + typedSkipCount; index < typedWord.length; index++) {
      if (typedWord[index] !== word[index + offset]) return false;
    }
    return mayBeUnfinished || typedWord.length + offset === word.length;
  }

  const isSwapped =
    typedWord[errorIndex] === word[errorIndex + 1] &&
    typedWord[errorIndex + 1] === word[errorIndex];
  return (
    isRestEqual(1, 1) || isRestEqual(1, 0) || isRestEqual(0, 1) || (isSwapped && isRestEqual(2, 2))
  );
}

export function getMaxErrorCount(typedWord: string): number {
  return typedWord.length >= TWO_ERRORS_MIN_LENGTH ? 2 : 1;
}

/** Whether `typedWord` could be a mistyped `word`. Both are normalized. */
export function isMistypedWord(typedWord: string, word: string): boolean {
  if (hasAtMostOneError(typedWord, word)) return true;
  return (
    getMaxErrorCount(typedWord) === 2 &&
    Math.abs(typedWord.length - word.length) <= 2 &&
    typedWord.charAt(0) === word.charAt(0) &&
    distance(typedWord, word) <= 2
  );
}
