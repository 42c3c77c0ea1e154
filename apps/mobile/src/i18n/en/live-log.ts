export const liveLog = {} as const;
