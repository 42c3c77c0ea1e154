import type { account as english } from '../en/account.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const account: IrishStrings<typeof english> = {};
