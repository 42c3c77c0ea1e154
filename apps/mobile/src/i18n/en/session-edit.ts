export const sessionEdit = {} as const;
