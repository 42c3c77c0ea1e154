import type { listen as english } from '../en/listen.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const listen: IrishStrings<typeof english> = {};
