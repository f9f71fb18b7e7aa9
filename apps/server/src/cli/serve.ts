import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { buildApp } from '../app';
import type { Platform } from '../platform/platform';
import { SetupError } from '../platform/settings';

/** The build puts the web app beside the bundled server. */
const WEB_ROOT = fileURLToPath(new URL('./web', import.meta.url));
const SHUTDOWN_GRACE_MS = 10_000;

/** Serves until the process is asked to stop, then lets requests and jobs under way finish. */
export async function serve(platform: Platform, onListening: (url: string) => void): Promise<void> {
  const { HOST: host, PORT: port, PUBLIC_URL } = platform.settings;
  const server = await buildApp(platform, WEB_ROOT);
  const stop = new EventTarget();
  // Not once: a terminal and npm each pass on the same Ctrl-C.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => stop.dispatchEvent(new Event('stop')));
  }
  const stopped = once(stop, 'stop');

  const url = await server.listen({ host, port }).catch(async (error: unknown) => {
    await server.close();
    throw new SetupError(`HOST, PORT or METRICS_PORT cannot be used. ${String(error)}`);
  });
  const stopJobs = platform.jobs.start();
  onListening(PUBLIC_URL ?? url);

  await stopped;
  setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await Promise.all([server.close(), stopJobs()]);
}
