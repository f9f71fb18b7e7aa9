export const discovery = `select 1`;
