import { ERROR_STATUS, type ErrorBody } from '@td/core/api/errors';
import type { FastifyError, FastifyReply } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Parts } from '../platform';
import { Refusal, tryLater } from '../refusal';

export const JSON_BODY_LIMIT_BYTES = 128 * 1024;
const MAX_FIELDS_NAMED = 20;

function validationRefusal(issues: { instancePath: string; message?: string }[]): Refusal {
  const problems = issues
    .slice(0, MAX_FIELDS_NAMED)
    .map(({ instancePath, message }): [string, string] => [
      instancePath.split('/')[1] ?? '',
      message ?? 'Not valid.',
    ]);
  const message = problems.map(([field, text]) => (field ? `${field}: ${text}` : text)).join(' ');
  const fields = Object.fromEntries(problems.filter(([field]) => field));
  return new Refusal('invalid', message, { fields });
}

/** Undefined when the fault is the server's and not the client's. */
function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) return validationRefusal(error.validation);
  if (statusCode === 413) {
    return new Refusal(
      'too_large',
      `A request may be at most ${JSON_BODY_LIMIT_BYTES / 1024} KiB.`,
    );
  }
  if (statusCode === 415) return new Refusal('unsupported_type', 'Send the body as JSON.');
  return statusCode < 500 ? new Refusal('invalid', message) : undefined;
}

export function sendError(
  { clock, log }: Parts<'clock' | 'log'>,
  error: FastifyError,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  if (!refusal) log.error({ err: error, route: reply.request.routeOptions.url }, 'request failed');
  const { code, message, details } = refusal ?? tryLater();

  if (details.retryAt) {
    const waitMs = details.retryAt.getTime() - clock.now().getTime();
    reply.header('retry-after', Math.max(1, Math.ceil(waitMs / 1000)));
  }
  const body: ErrorBody = {
    error: { code, message, retryAt: details.retryAt?.toISOString(), fields: details.fields },
  };
  reply.code(ERROR_STATUS[code]).type('application/json').send(body);
}
