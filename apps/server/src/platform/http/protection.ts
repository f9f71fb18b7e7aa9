import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';
import { isLoopback, type Settings } from '../settings';

/** A web page can point its own name at 127.0.0.1, but it cannot change the Host header. */
function namesThisMachine(host = ''): boolean {
  return isLoopback(host.replace(/:\d+$/, '').toLowerCase());
}

/** Browser-side defences, and the check that keeps a local server local. */
export async function protect(server: FastifyInstance, settings: Settings): Promise<void> {
  const signInOrigins =
    settings.GOOGLE_CLIENT_IDS.length > 0 ? [new URL(settings.GOOGLE_ISSUER).origin] : [];
  await server.register(helmet, {
    strictTransportSecurity: settings.PUBLIC_URL !== undefined,
    // Any opener policy would cut off the pop-up in which a sign-in provider sends the app back.
    crossOriginOpenerPolicy: signInOrigins.length === 0,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // React Native for the web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", 'blob:', 'data:', ...signInOrigins],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  server.addHook('onRequest', ({ headers, url }, reply, done) => {
    reply.header('cache-control', 'no-store');
    if (settings.PUBLIC_URL && headers['x-forwarded-proto'] === 'http') {
      void reply.redirect(new URL(settings.PUBLIC_URL).origin + url, 308);
    } else if (settings.loopbackOnly && !namesThisMachine(headers.host)) {
      done(new Refusal('forbidden', 'This server answers only on localhost.'));
    } else {
      done();
    }
  });
}
