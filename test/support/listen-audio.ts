import type { TuneFeatures } from '@tune-tracker/core/recognition/tune-features.ts';
import type { AbcSource } from '@tune-tracker/core/tunes/abc-source.ts';
import { computePitchSignature } from '@tune-tracker/core/tunes/pitch-signature.ts';
import { DEMO_TUNES } from '../../dev/server/demo/tunes/demo-tunes.ts';

const EXACT_INTERVAL_COUNT = 64;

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

/** A body for POST /match-tune that matches `source` exactly, without audio. */
export function buildExactFeatures(source: AbcSource): TuneFeatures {
  return { intervals: computePitchSignature(source).pitchSignature.slice(0, EXACT_INTERVAL_COUNT) };
}
