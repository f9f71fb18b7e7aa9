import { errorBody, type ErrorBody, type ErrorCode } from '@td/core/api/errors';
import { AxiosError, isAxiosError } from 'axios';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from '../../i18n';
import { problemText } from '../../i18n/problems';
import { serverNow } from './clock';

/** The server's refusals, and the three ways of getting no answer that the app understands. */
export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'unexpected';

const TEMPORARY: readonly FailureCode[] = ['offline', 'timeout', 'unexpected', 'try_later'];

/** The only thing that a request rejects with. */
export class Failure extends Error {
  readonly code: FailureCode;
  /** The same request may succeed if it is simply sent again. */
  readonly temporary: boolean;
  readonly retryAt: string | undefined;
  readonly fields: Record<string, string>;

  constructor(code: FailureCode, details: Partial<Omit<ErrorBody['error'], 'code'>> = {}) {
    super(details.message ?? code);
    this.code = code;
    this.temporary = TEMPORARY.includes(code);
    this.retryAt = details.retryAt;
    this.fields = details.fields ?? {};
  }
}

export function isFailure(error: unknown, ...codes: FailureCode[]): error is Failure {
  return error instanceof Failure && codes.includes(error.code);
}

export function toFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) {
    return new Failure('unexpected');
  }
  if (!error.response) {
    return new Failure(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
  }
  const refusal = errorBody.safeParse(error.response.data).data?.error;
  if (refusal) return new Failure(refusal.code, refusal);
  // A refused photo's body arrives as a blob, so only its status can be read.
  if (error.response.status === 401) return new Failure('unauthorized');
  return new Failure(error.response.status === 404 ? 'unavailable' : 'unexpected');
}

/** What to tell the member about anything that was thrown. */
export function failureText(error: unknown): string {
  const { code, message, retryAt } = toFailure(error);
  switch (code) {
    // Only the server's own message names the limit or the clash.
    case 'invalid':
    case 'conflict':
    case 'too_large':
    case 'unsupported_type':
      return problemText(message);
    case 'rate_limited': {
      const now = serverNow();
      const minutes = differenceInMinutes(retryAt ?? now, now, { roundingMethod: 'ceil' });
      const wait = t('common.time.minutes', { count: Math.max(1, minutes) });
      return t('common.failure.rate_limited', { wait });
    }
    default:
      return t(`common.failure.${code}`);
  }
}
