import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { SetupError, type Settings } from '../settings';

/** The server's own certificate, when no proxy ends TLS for it. */
export function certificateFrom({
  TLS_CERT,
  TLS_KEY,
}: Settings): { cert: Buffer; key: Buffer } | null {
  if (!TLS_CERT || !TLS_KEY) return null;
  try {
    const pair = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new SetupError(
      `TLS_CERT and TLS_KEY must name a matching pair of PEM files: ${String(error)}`,
    );
  }
}

/** Trusting every hop would let a caller name any address and so escape the limits. */
export function trustedProxies({
  TRUST_PROXY = 0,
}: Settings): string[] | false | ((address: string, hop: number) => boolean) {
  if (typeof TRUST_PROXY !== 'number') return TRUST_PROXY;
  return TRUST_PROXY > 0 && ((_address, hop) => hop < TRUST_PROXY);
}
