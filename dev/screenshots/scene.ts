import type { Localization } from '@tune-tracker/mobile/i18n/localization.ts';
import type { ScenePhone } from '../harness/scene-phone.ts';
import type { ServerClient } from '../harness/server-client.ts';
import type { TemporaryServer } from '../harness/temporary-server.ts';

/** A Thursday, at 21:47 in Dublin. The clocks of the server and the phone start here in each scene. */
export const SCENE_TIME = '2027-01-07T21:47:00.000Z';

interface SceneServer extends ServerClient, Pick<TemporaryServer, 'database'> {
  archive: Pick<TemporaryServer['archive'], 'setFault'>;
}

/** Includes `formatMessage` and the app's other formatters, in the scene's language. */
export interface SceneContext extends Localization {
  phone: ScenePhone;
  /** Has its own copy of the demo data, so a scene may change anything. */
  server: SceneServer;
}

/** Brings the phone to one state. The screenshots and acceptance check 11 run every scene. */
type Scene = (context: SceneContext) => Promise<void>;

/** The type of the `scenes` export of each file in scenes/. */
export type Scenes = Record<string, Scene>;

export interface NamedScene {
  /** The file name and the key, such as "tunes-empty". */
  name: string;
  runScene: Scene;
}
