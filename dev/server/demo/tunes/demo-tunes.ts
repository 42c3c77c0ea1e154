import type { DemoTune } from './demo-tune.ts';
import { HORNPIPES } from './hornpipes.ts';
import { JIGS } from './jigs.ts';
import { MARCHES_AND_DANCES } from './marches-and-dances.ts';
import { POLKAS_AND_SLIDES } from './polkas-and-slides.ts';
import { REELS } from './reels.ts';
import { SLIP_JIGS } from './slip-jigs.ts';
import { WALTZES_AND_MAZURKAS } from './waltzes-and-mazurkas.ts';

/**
 * Common session tunes in model-written settings. The ids and popularity figures are invented and
 * do not match the archive's.
 */
export const DEMO_TUNES: DemoTune[] = [
  ...REELS,
  ...JIGS,
  ...SLIP_JIGS,
  ...HORNPIPES,
  ...POLKAS_AND_SLIDES,
  ...WALTZES_AND_MAZURKAS,
  ...MARCHES_AND_DANCES,
];
