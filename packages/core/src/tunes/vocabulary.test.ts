import { expect, test } from '@jest/globals';
import * as fastCheck from 'fast-check';
import { isCandidateWord, parseQuery } from './name-match.ts';
import { Vocabulary } from './vocabulary.ts';

const editArbitrary = fastCheck.record({
  index: fastCheck.nat(12),
  deleteCount: fastCheck.nat(2),
  insertedText: fastCheck.stringMatching(/^[a-z0-9]{0,2}$/),
});

function applyEdit(word, { index, deleteCount, insertedText }) {
  return word.slice(0, index) + insertedText + word.slice(index + deleteCount);
}

test('the character masks exclude no word that isCandidateWord accepts', async () => {
  const property = fastCheck.property(
    fastCheck.stringMatching(/^[a-z]{1,12}$/),
    fastCheck.array(editArbitrary, { maxLength: 2 }),
    (typedWord, edits) => {
      const query = parseQuery(typedWord);
      const word = edits.reduce(applyEdit, typedWord);
      const vocabulary = new Vocabulary();

      vocabulary.addWord(word);

      expect(vocabulary.listCandidateWords(query).includes(word)).toBe(
        isCandidateWord(query, word),
      );
    },
  );

  await fastCheck.assert(property, { seed: 1, numRuns: 5000 });
});
