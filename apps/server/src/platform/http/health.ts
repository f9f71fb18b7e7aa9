import { healthApi } from '@td/core/api/health';
import { sql } from 'kysely';
import type { Parts } from '../platform';
import type { Router } from './router';

export function healthRoutes(route: Router, { db }: Parts<'db'>): void {
  route(healthApi.check, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' } as const;
  });
}
