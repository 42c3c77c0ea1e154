export const tunebookSync = {} as const;
