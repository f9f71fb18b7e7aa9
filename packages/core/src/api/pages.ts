import { defineRoute } from './route';

const page = { method: 'GET', access: 'public', produces: 'text/html; charset=utf-8' } as const;

export const pagesApi = {
  rules: defineRoute({ ...page, path: '/pages/rules', summary: 'The community rules' }),
  privacy: defineRoute({
    ...page,
    path: '/pages/privacy',
    summary: 'What is collected, and for how long',
  }),
  deletion: defineRoute({
    ...page,
    path: '/pages/delete-account',
    summary: 'How to delete an account',
  }),
};

export type PageName = keyof typeof pagesApi;
