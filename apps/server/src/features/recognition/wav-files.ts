import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import wavefile from 'wavefile';
import { z } from 'zod';

const FULL_SCALE_16_BIT = 2 ** 15;

const formatSchema = z.object({ sampleRate: z.int().positive(), numChannels: z.int().positive() });

export interface MonoAudio {
  /** From -1 to 1. */
  samples: Float32Array;
  sampleRateHz: number;
}

/** Reads a WAV file of any bit depth, and mixes its channels. */
export async function readWavFile(filePath: string): Promise<MonoAudio> {
  const wav = new wavefile.WaveFile(await readFile(filePath));
  const { sampleRate, numChannels } = formatSchema.parse(wav.fmt);
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  const interleavedSamples = wav.getSamples(true);
  const samples = new Float32Array(Math.floor(interleavedSamples.length / numChannels));
  for (let index = 0; index < samples.length; index++) {
    let sum = 0;
    for (let channel = 0; channel < numChannels; channel++) {
      sum += interleavedSamples[index * numChannels + channel] ?? 0;
    }
    samples[index] = sum / numChannels / FULL_SCALE_16_BIT;
  }
  return { samples, sampleRateHz: sampleRate };
}

/**
 * Returns `inputPath` if it is a file, else the WAV files at any depth below it, sorted.
 * @throws Error when a directory has none.
 */
export async function listWavFiles(inputPath: string): Promise<string[]> {
  if (!(await stat(inputPath)).isDirectory()) return [inputPath];
  const entries = await readdir(inputPath, { recursive: true });
  const relativePaths = entries.filter((entry) => /\.wav$/i.test(entry)).sort();
  if (relativePaths.length === 0) throw new Error(`No WAV files: directory=${inputPath}`);
  return relativePaths.map((relativePath) => path.join(inputPath, relativePath));
}
