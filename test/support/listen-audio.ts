import type { AbcSource } from '@tune-tracker/core/tunes/abc-source.ts';
import { DEMO_TUNES } from '../../dev/server/demo/tunes/demo-tunes.ts';

/** An invented reel, which matches no demo tune. */
export const UNCATALOGUED_SOURCE: AbcSource = {
  key: 'Gmajor',
  meter: '4/4',
  abc: '|:GcEA FdBe|cFAD BgEc|dGeA fBDc|AeFB Ed G2:||:gBfA eGdF|cEgD BfAe|dFgc EBDa|fGeF cA G2:|',
};

export function getDemoSource(tuneName: string, settingIndex = 0): AbcSource {
  const tune = DEMO_TUNES.find(({ name }) => name === tuneName);
  const setting = tune?.settings[settingIndex];
  if (!tune || !setting) {
    throw new Error(`Unknown demo setting: tuneName=${tuneName}, settingIndex=${settingIndex}`);
  }
  return { abc: setting.abc, key: setting.key, meter: tune.meter };
}
