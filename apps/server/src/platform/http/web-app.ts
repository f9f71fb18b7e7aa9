import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const UNDOCUMENTED = { schema: { hide: true } };
/** The build puts a content hash in the name of every file under these folders. */
const HASHED_FOLDERS = ['_expo', 'assets'];

/** Serves the app's web build from `root` under /app/. */
export async function serveWebApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(fastifyStatic, { root, serve: false, preCompressed: true });

  for (const path of ['/', '/app']) {
    server.get(path, UNDOCUMENTED, (_request, reply) => reply.redirect('/app/'));
  }
  server.get<{ Params: { '*': string } }>('/app/*', UNDOCUMENTED, (request, reply) => {
    const path = request.params['*'];
    if (HASHED_FOLDERS.some((folder) => path.startsWith(`${folder}/`))) {
      return reply.sendFile(path, { immutable: true, maxAge: '1y' });
    }
    // Any other address is a screen, which the app finds by itself after a reload.
    return reply.sendFile(path === 'favicon.ico' ? path : 'index.html');
  });
}
