import type { insights as english } from '../en/insights.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const insights: IrishStrings<typeof english> = {};
