import { z } from 'zod';
import { instant } from './shapes';

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  under_age: 403,
  onboarding_required: 403,
  vip_required: 403,
  suspended: 403,
  forbidden: 403,
  unavailable: 404,
  conflict: 409,
  nothing_to_undo: 409,
  too_large: 413,
  unsupported_type: 415,
  flirt_quota: 429,
  flirt_repeat: 429,
  rate_limited: 429,
  try_later: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

const errorCode = z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]);

export const errorBody = z.object({
  error: z.object({
    code: errorCode,
    message: z.string(),
    retryAt: instant.optional(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export type ErrorBody = z.output<typeof errorBody>;
