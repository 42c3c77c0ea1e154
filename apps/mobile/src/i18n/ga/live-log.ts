import type { liveLog as english } from '../en/live-log.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const liveLog: IrishStrings<typeof english> = {};
