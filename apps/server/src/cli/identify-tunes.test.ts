import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from '@jest/globals';
import wavefile from 'wavefile';
import { buildDumpCsv, setUpCatalogDirectory } from '../../../../test/support/catalog-files.ts';
import { getDemoSource } from '../../../../test/support/listen-audio.ts';
import {
  DEFAULT_SAMPLE_RATE_HZ,
  synthesizeTuneAudio,
} from '../../../../test/support/synthesize-audio.ts';

const source = getDemoSource("Cooley's");
const { createFile } = await setUpCatalogDirectory();
const catalogPath = await createFile(
  'tunes.csv',
  buildDumpCsv([
    { tune_id: 7, setting_id: 70, abc: source.abc, mode: source.key },
    {},
    { abc: 'z8' },
  ]),
);
const samples = synthesizeTuneAudio(source);
const stereoWav = new wavefile.WaveFile();
stereoWav.fromScratch(2, DEFAULT_SAMPLE_RATE_HZ, '32f', [samples, samples]);
const wavPath = await createFile('reel.wav', stereoWav.toBuffer());

function runIdentify(...commandArguments) {
  const commandPath = path.join(import.meta.dirname, 'identify-tunes.ts');
  return spawnSync(process.execPath, [commandPath, ...commandArguments], { encoding: 'utf8' });
}

test('prints a JSON line with the candidates for each WAV file in a directory', () => {
  const { stdout } = runIdentify('--catalog', catalogPath, path.dirname(wavPath));

  const { candidates, ...result } = JSON.parse(stdout);
  expect(result).toEqual({
    file: wavPath,
    extractMs: expect.any(Number),
    matchMs: expect.any(Number),
  });
  expect(candidates[0]).toMatchObject({ archiveTuneId: 7, archiveSettingId: 70 });
});

test('names an unreadable file, identifies the next one and exits with status 1', async () => {
  const textPath = await createFile('notes.txt', 'This is not audio.');

  const { status, stdout, stderr } = runIdentify('--catalog', catalogPath, textPath, wavPath);

  expect(stderr).toContain(`Cannot identify file=${textPath}`);
  expect(JSON.parse(stdout).file).toBe(wavPath);
  expect(status).toBe(1);
});

test('prints the usage when --catalog is missing', () => {
  expect(runIdentify(wavPath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
