import { describe, expect, test } from '@jest/globals';
import { assert, nat, property, string, subarray } from 'fast-check';
import { MAX_SEARCH_RESULT_COUNT } from './best-matches.ts';
import { getSortName } from './tune-name.ts';
import { TuneSearchIndex } from './tune-search-index.ts';

function buildTune(name, overrides = {}) {
  return { id: name, name, aliases: [], type: 'reel', popularity: 0, ...overrides };
}

function searchIds(tunes, query, ranking = {}) {
  return new TuneSearchIndex(tunes).searchTunes(query, ranking).map(({ tune }) => tune.id);
}

describe('matching', () => {
  const tunes = [
    buildTune("Cooley's"),
    buildTune('Humors of Bandon, The'),
    buildTune('Sí Bheag'),
    buildTune('The Kesh', { type: 'jig', aliases: ['The Kincora', 'The Kesh Mountain'] }),
    buildTune('The Boys of Bluehill', { type: 'hornpipe' }),
    buildTune('The Swallow Tail'),
    buildTune("The Connaughtman's Rambles"),
    buildTune("O'Neill's March"),
    buildTune('Tam Lin'),
    buildTune('The Cup of Tea'),
    buildTune('100% Proof'),
    buildTune('Take_Two'),
  ];

  test.each([
    ['Cooley’s', "Cooley's"],
    ['cooleys', "Cooley's"],
    ["colley's", "Cooley's"],
    ['cooelys', "Cooley's"],
    ['coolys', "Cooley's"],
    ['kooleys', "Cooley's"],
    ['humours of bandon', 'Humors of Bandon, The'],
    ['humour', 'Humors of Bandon, The'],
    ['bandon humors', 'Humors of Bandon, The'],
    ['si bheag', 'Sí Bheag'],
    ['kesh, the', 'The Kesh'],
    ['THE KESH', 'The Kesh'],
    ['teh kesh', 'The Kesh'],
    ['kesh jig', 'The Kesh'],
    ['ke', 'The Kesh'],
    ['boys of blue hill', 'The Boys of Bluehill'],
    ['boys hornp', 'The Boys of Bluehill'],
    ['swallowtail', 'The Swallow Tail'],
    ['connachtmans', "The Connaughtman's Rambles"],
    ['o neills', "O'Neill's March"],
    ['tamlin', 'Tam Lin'],
    ['tamlin reel', 'Tam Lin'],
    ['cop of tea', 'The Cup of Tea'],
    ['cup of tae', 'The Cup of Tea'],
    ['%', '100% Proof'],
    ['_', 'Take_Two'],
  ])('%j finds only %j', (query, expectedName) => {
    expect(searchIds(tunes, query)).toEqual([expectedName]);
  });

  test.each(['', ' ?! ', 'k%', 'k_sh', '.*', 'zzzz', 'kesh polka'])('%j finds nothing', (query) => {
    expect(searchIds(tunes, query)).toEqual([]);
  });

  test('reports the alias that matched', () => {
    const matches = new TuneSearchIndex(tunes).searchTunes('kincora');

    expect(matches).toMatchObject([{ matchedAlias: 'The Kincora' }]);
  });

  test('reports no alias when the name matches as well', () => {
    const matches = new TuneSearchIndex(tunes).searchTunes('kes');

    expect(matches).toMatchObject([{ matchedAlias: null }]);
  });

  test('finds any name by its own text', async () => {
    const names = string({ unit: 'grapheme' }).filter((name) => getSortName(name) !== '');

    await assert(
      property(names, (name) => {
        expect(searchIds([buildTune(name)], name)).toEqual([name]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('ranking', () => {
  const tunes = [
    buildTune('The Lark on the Strand', { id: 'rare', popularity: 1 }),
    buildTune('The Lark in the Morning', { id: 'popular', popularity: 900 }),
    buildTune('The Lark', { id: 'exact' }),
  ];

  test('puts an exact match first, then follows popularity', () => {
    expect(searchIds(tunes, 'lark')).toEqual(['exact', 'popular', 'rare']);
  });

  test("puts plays at the user's sessions before popularity", () => {
    const playCountByTuneId = new Map([['rare', 3]]);

    expect(searchIds(tunes, 'lark', { playCountByTuneId })).toEqual(['exact', 'rare', 'popular']);
  });

  test("puts the user's own tunes first", () => {
    const ownTuneIds = new Set(['rare']);

    expect(searchIds(tunes, 'lark', { ownTuneIds })).toEqual(['rare', 'exact', 'popular']);
  });

  test("puts a match with a typing error last, even from the user's list", () => {
    const ownTuneIds = new Set(['The Park']);

    const ids = searchIds([...tunes, buildTune('The Park')], 'lark', { ownTuneIds });

    expect(ids.at(-1)).toBe('The Park');
  });
});

describe('with more matches than are returned', () => {
  const manyTunes = Array.from({ length: 100 }, (_, index) =>
    buildTune(`Lark ${index}`, { popularity: (index * 37) % 100 }),
  );
  const leastPopularId = 'Lark 0';

  test('returns the most popular', () => {
    const matches = new TuneSearchIndex(manyTunes).searchTunes('l');

    expect(matches.map(({ tune }) => tune.popularity)).toEqual(
      Array.from({ length: MAX_SEARCH_RESULT_COUNT }, (_, index) => 99 - index),
    );
  });

  test('puts a mistyped name before mistyped aliases of equal popularity', () => {
    const aliasTunes = manyTunes.map((_, index) => buildTune(`${index}`, { aliases: ['Lark'] }));

    expect(searchIds([...aliasTunes, buildTune('The Lark')], 'lork')[0]).toBe('The Lark');
  });

  test.each(['lark', 'lark reel'])('puts an unpopular exact match for %j first', (query) => {
    expect(searchIds([...manyTunes, buildTune('The Lark')], query)[0]).toBe('The Lark');
  });

  test.each([
    ['own', { ownTuneIds: new Set([leastPopularId]) }],
    ['played', { playCountByTuneId: new Map([[leastPopularId, 1]]) }],
  ])('puts an unpopular %s tune first', (_description, ranking) => {
    expect(searchIds(manyTunes, 'l', ranking)[0]).toBe(leastPopularId);
  });

  test.each(['l', 'lork', 'lark 1'])(
    "reranking a guest's matches for %j equals a ranked search",
    async (query) => {
      const index = new TuneSearchIndex(manyTunes);
      const tuneIds = subarray(
        manyTunes.map(({ id }) => id),
        { maxLength: 40 },
      );

      await assert(
        property(tuneIds, tuneIds, nat(3), (ownIds, playedIds, playCount) => {
          const ranking = {
            ownTuneIds: new Set(ownIds),
            playCountByTuneId: new Map(playedIds.map((id) => [id, playCount])),
          };

          expect(index.rerankMatches(query, index.searchTunes(query), ranking)).toEqual(
            index.searchTunes(query, ranking),
          );
        }),
        { seed: 1 },
      );
    },
  );
});

describe('updates', () => {
  test('forgets the former name of a replaced tune', () => {
    const index = new TuneSearchIndex([buildTune('Before', { id: 'tune' })]);

    index.setTune(buildTune('After', { id: 'tune' }));

    expect(index.searchTunes('before')).toEqual([]);
  });

  test('forgets a deleted tune', () => {
    const index = new TuneSearchIndex([buildTune('Gone')]);

    index.deleteTune('Gone');

    expect(index.searchTunes('gone')).toEqual([]);
  });
});
