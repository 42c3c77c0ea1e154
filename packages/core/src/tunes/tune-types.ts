export const TUNE_TYPES = [
  'reel',
  'jig',
  'slip jig',
  'hornpipe',
  'polka',
  'slide',
  'waltz',
  'barndance',
  'strathspey',
  'march',
  'mazurka',
  'other',
] as const;

export type TuneType = (typeof TUNE_TYPES)[number];
