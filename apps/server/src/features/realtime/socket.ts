import type { FastifyInstance } from 'fastify';
import type { Parts } from '../../platform/platform';

export async function serveSocket(_server: FastifyInstance, _parts: Parts<'db'>): Promise<void> {}
