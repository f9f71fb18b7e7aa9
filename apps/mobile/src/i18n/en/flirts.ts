export const flirts = {} as const;
