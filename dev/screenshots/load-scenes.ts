import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import type { NamedScene, Scenes } from './scene.ts';

const SCENES_URL = new URL('scenes/', import.meta.url);

export async function listSceneFileNames(): Promise<string[]> {
  return (await readdir(SCENES_URL)).filter((fileName) => fileName.endsWith('.ts'));
}

/** Returns no scenes for a file of helper functions, which has no `scenes` export. */
export async function loadScenes(fileName: string): Promise<NamedScene[]> {
  const { scenes = {} } = (await import(new URL(fileName, SCENES_URL).href)) as { scenes?: Scenes };
  return Object.entries(scenes).map(([key, runScene]) => ({
    name: `${basename(fileName, '.ts')}-${key}`,
    runScene,
  }));
}
