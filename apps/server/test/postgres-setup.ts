import type { TestProject } from 'vitest/node';
import { startPostgres } from '../../../tooling/postgres';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

export default async function startCluster(project: TestProject) {
  const cluster = await startPostgres({ fsync: 'off', max_connections: '200' });
  project.provide('postgresUrl', cluster.url);
  return cluster.remove;
}
