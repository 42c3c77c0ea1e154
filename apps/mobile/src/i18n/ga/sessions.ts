import type { sessions as english } from '../en/sessions.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const sessions: IrishStrings<typeof english> = {};
