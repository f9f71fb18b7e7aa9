import { z } from 'zod';
import { defineRoute } from './route';

export const healthApi = {
  check: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};
