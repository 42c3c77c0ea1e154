import type { notation as english } from '../en/notation.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const notation: IrishStrings<typeof english> = {};
