import type { tunes as english } from '../en/tunes.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const tunes: IrishStrings<typeof english> = {};
