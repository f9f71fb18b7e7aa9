import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { accountRoutes } from './features/accounts/routes';
import { billingRoutes } from './features/billing/routes';
import { chatRoutes } from './features/chat/routes';
import { discoveryRoutes } from './features/discovery/routes';
import { flirtRoutes } from './features/flirts/routes';
import { likeRoutes } from './features/likes/routes';
import { moderationRoutes } from './features/moderation/routes';
import { pageRoutes } from './features/pages/routes';
import { photoRoutes } from './features/photos/routes';
import { placeRoutes } from './features/places/routes';
import { privacyRoutes } from './features/privacy/routes';
import { profileRoutes } from './features/profiles/routes';
import { pushRoutes } from './features/push/routes';
import { serveSocket } from './features/realtime/socket';
import { safetyRoutes } from './features/safety/routes';
import { createEntrance } from './features/sessions/entrance';
import { sessionRoutes } from './features/sessions/routes';
import { healthRoutes } from './platform/http/health';
import { createRouter, type Router } from './platform/http/router';
import { createHttpServer } from './platform/http/server';
import { serveWebApp } from './platform/http/web-app';
import type { Platform } from './platform/platform';

const FEATURES: ((route: Router, platform: Platform) => Promise<void> | void)[] = [
  healthRoutes,
  sessionRoutes,
  accountRoutes,
  profileRoutes,
  placeRoutes,
  photoRoutes,
  discoveryRoutes,
  likeRoutes,
  billingRoutes,
  flirtRoutes,
  chatRoutes,
  pushRoutes,
  safetyRoutes,
  moderationRoutes,
  privacyRoutes,
  pageRoutes,
];

/** Builds the server without listening. `webRoot` is the folder of the app's web build. */
export async function buildApp(platform: Platform, webRoot?: string): Promise<FastifyInstance> {
  const server = await createHttpServer(platform);
  await server.register(multipart);
  const authenticate = createEntrance(platform);
  await serveSocket(server, { ...platform, authenticate });

  const route = createRouter(server, platform.clock, authenticate);
  for (const addRoutes of FEATURES) await addRoutes(route, platform);

  if (webRoot) await serveWebApp(server, webRoot);
  return server;
}
