import type { ErrorCode } from '@td/core/api/errors';

interface RefusalDetails {
  retryAt?: Date;
  fields?: Record<string, string>;
}

/** A failure whose message is meant for the client. Any other error is logged and hidden. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { fields: { [field]: message } });
}

/** The one answer for what is hidden and for what never existed. */
export function unavailable(): Refusal {
  return new Refusal('unavailable', 'This is not available.');
}

/** What a client hears of a fault that is the server's. */
export function tryLater(): Refusal {
  return new Refusal('try_later', 'The server cannot do this right now. Try again shortly.');
}
