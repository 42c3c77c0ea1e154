export const tunes = {} as const;
