import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Localization } from '@tune-tracker/mobile/i18n/localization.ts';
import type { BrowserPhone } from '../harness/browser-phone.ts';
import type { TemporaryServer } from '../harness/temporary-server.ts';

/** A Thursday, at 21:47 in Dublin. The clocks of the server and the phone start here in each scene. */
export const SCENE_TIME = '2027-01-07T21:47:00.000Z';

const SCENES_URL = new URL('scenes/', import.meta.url);

/** Includes `formatMessage` and the app's other formatters, in the scene's language. */
export interface SceneContext extends Localization {
  phone: BrowserPhone;
  /** Has its own copy of the demo data, so a scene may change anything. */
  server: TemporaryServer;
}

/** Brings the phone to one state. The screenshots are taken when it resolves. */
export type Scene = (context: SceneContext) => Promise<void>;

/** The type of the `scenes` export of each file in scenes/. */
export type Scenes = Record<string, Scene>;

export interface NamedScene {
  /** The file name and the key, such as "tunes-empty". */
  name: string;
  runScene: Scene;
}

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
