export const likes = {} as const;
