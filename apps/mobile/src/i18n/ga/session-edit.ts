import type { sessionEdit as english } from '../en/session-edit.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const sessionEdit: IrishStrings<typeof english> = {};
