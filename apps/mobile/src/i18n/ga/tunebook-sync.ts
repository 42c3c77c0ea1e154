import type { tunebookSync as english } from '../en/tunebook-sync.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const tunebookSync: IrishStrings<typeof english> = {};
