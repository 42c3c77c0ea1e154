import { describe, expect, test } from '@jest/globals';
import { parseAbcMelody } from '@tune-tracker/core/tunes/abc-notes.ts';
import type { AbcSource } from '@tune-tracker/core/tunes/abc-source.ts';
import { TUNE_TYPES } from '@tune-tracker/core/tunes/tune-types.ts';
import { DEMO_TUNES } from './demo-tunes.ts';

const SETTINGS = DEMO_TUNES.flatMap(({ name, meter, settings }) =>
  settings.map((setting) => ({ name, meter, ...setting })),
);

/**
 * Returns each played bar's length as a fraction of the meter. A pickup is joined to the short
 * bar before it, and the opening pickup to the last bar, as when the tune is played round again.
 */
function listBarLengths(source: AbcSource): number[] {
  const lengths = parseAbcMelody(source).bars.map(({ writtenBar }) =>
    Number((writtenBar.durationQuavers / writtenBar.meterQuavers).toFixed(6)),
  );
  if (lengths[0]! < 1) lengths.push(lengths.shift()!);
  const joinedLengths: number[] = [];
  for (const length of lengths) {
    const isPreviousBarShort = (joinedLengths.at(-1) ?? 1) < 1;
    joinedLengths.push(isPreviousBarShort ? joinedLengths.pop()! + length : length);
  }
  return joinedLengths;
}

describe.each(SETTINGS)('$name, setting $archiveSettingId', (setting) => {
  test('has bars of the length that its meter states', () => {
    expect(new Set(listBarLengths(setting))).toEqual(new Set([1]));
  });

  test('consists of whole eight-bar strains', () => {
    expect(listBarLengths(setting).length % 8).toBe(0);
  });
});

test('covers every tune type', () => {
  expect(new Set(DEMO_TUNES.map(({ type }) => type))).toEqual(new Set(TUNE_TYPES));
});

test('gives every tune its own archiveTuneId', () => {
  const tuneIds = new Set(DEMO_TUNES.map(({ archiveTuneId }) => archiveTuneId));

  expect(tuneIds.size).toBe(DEMO_TUNES.length);
});

test('gives every setting its own archiveSettingId', () => {
  const settingIds = new Set(SETTINGS.map(({ archiveSettingId }) => archiveSettingId));

  expect(settingIds.size).toBe(SETTINGS.length);
});
