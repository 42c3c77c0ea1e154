import { getMaxLookupErrorCount, isCandidateWord, type ParsedQuery } from './name-match.ts';

/** Gives each of "a" to "z" its own bit, and keeps a mask a small integer. */
const MASK_BIT_COUNT = 30;

/** Returns the set of the characters of `word`, as a bit mask. */
function computeCharacterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) {
    mask |= 1 << (word.charCodeAt(index) % MASK_BIT_COUNT);
  }
  return mask;
}

function hasAtMostBits(mask: number, maxBitCount: number): boolean {
  let remainingBits = mask;
  // Each step clears the lowest set bit.
  for (let step = 0; step < maxBitCount; step++) remainingBits &= remainingBits - 1;
  return remainingBits === 0;
}

/** The distinct words of the indexed names. */
export class Vocabulary {
  private readonly words: string[] = [];
  private readonly characterMasks: number[] = [];

  /** `word` must be new. */
  addWord(word: string): void {
    this.words.push(word);
    this.characterMasks.push(computeCharacterMask(word));
  }

  /**
   * Returns the words that isCandidateWord accepts. The masks exclude most others at less cost: a
   * candidate is part of the lookup word, or lacks at most one of its characters per typing error.
   */
  listCandidateWords(query: ParsedQuery): string[] {
    const lookupMask = computeCharacterMask(query.lookupWord);
    const maxErrorCount = getMaxLookupErrorCount(query);
    return this.words.filter((word, index) => {
      const mask = this.characterMasks[index] ?? 0;
      const isSimilar =
        (mask & ~lookupMask) === 0 || hasAtMostBits(lookupMask & ~mask, maxErrorCount);
      return isSimilar && isCandidateWord(query, word);
    });
  }
}
