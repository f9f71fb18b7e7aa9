import { sessionsApi, TOKEN_STORE_HEADER } from '@td/core/api/sessions';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup';
import { REFRESH_COOKIE } from './cookie';
import { createEntrance } from './entrance';
import { SESSION_IDLE_LIMIT_MS } from './sessions';

const server = setUpServer();
const UNAUTHORIZED = { code: 'unauthorized' };

const authenticate = (token: string) => createEntrance(server)(token, () => false);
const refresh = (refreshToken?: string) =>
  server.stranger.call(sessionsApi.refresh, { body: { refreshToken } });
const refusedRefresh = (refreshToken?: string) =>
  server.stranger.refusal(sessionsApi.refresh, { body: { refreshToken } });

describe('an access token', () => {
  test('lasts 15 minutes', async () => {
    const member = await server.addMember();
    const token = member.accessToken();
    server.clock.advance(15 * 60_000 - 1);
    expect(await authenticate(token)).toMatchObject({ id: member.id, onboarded: true });
    server.clock.advance(1);
    await expect(authenticate(token)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('is refused with any one character changed', async () => {
    const token = (await server.addMember()).accessToken();
    for (const [index, character] of [...token].entries()) {
      const altered = [...token].with(index, character === 'A' ? 'B' : 'A').join('');
      await expect(authenticate(altered)).rejects.toMatchObject(UNAUTHORIZED);
    }
  });

  test('stops working at sign-out', async () => {
    const { id, refreshToken, accessToken } = await server.addMember();
    await server.stranger.call(sessionsApi.logout, { body: { refreshToken } });
    await expect(authenticate(accessToken())).rejects.toMatchObject(UNAUTHORIZED);
    expect(server.eventsFor(id)).toEqual([{ type: 'access.changed' }]);
  });
});

describe('a refresh token', () => {
  test('rotates, and is stored only as a hash', async () => {
    const member = await server.addMember();
    const session = await refresh(member.refreshToken);
    expect(session.refreshToken).not.toBe(member.refreshToken);
    expect((await authenticate(session.accessToken)).id).toBe(member.id);
    const stored = JSON.stringify(
      await server.db.selectFrom('refreshTokens').selectAll().execute(),
    );
    expect(stored).not.toContain(session.refreshToken);
  });

  test('gives the same successor to simultaneous calls and for 30 seconds', async () => {
    const { refreshToken } = await server.addMember();
    const sessions = await Promise.all([1, 2, 3].map(() => refresh(refreshToken)));
    server.clock.advance(30_000);
    sessions.push(await refresh(refreshToken));
    expect(new Set(sessions.map((session) => session.refreshToken)).size).toBe(1);
  });

  test('ends its sign-in when it is reused after that', async () => {
    const { refreshToken } = await server.addMember();
    const next = await refresh(refreshToken);
    server.clock.advance(30_001);
    expect(await refusedRefresh(refreshToken)).toMatchObject(UNAUTHORIZED);
    expect(await refusedRefresh(next.refreshToken)).toMatchObject(UNAUTHORIZED);
  });

  test('expires after 90 idle days', async () => {
    const [early, late] = [await server.addMember(), await server.addMember()];
    server.clock.advance(SESSION_IDLE_LIMIT_MS - 1);
    await server.jobs.runDue();
    expect((await refresh(early.refreshToken)).userId).toBe(early.id);
    server.clock.advance(1);
    expect(await refusedRefresh(late.refreshToken)).toMatchObject(UNAUTHORIZED);
  });

  test('stays in an HttpOnly cookie for a browser, and needs the header to be used', async () => {
    const { refreshToken } = await server.addMember();
    const cookie = `${REFRESH_COOKIE}=${refreshToken}`;
    const crossSite = await server.stranger.refusal(sessionsApi.refresh, {
      body: {},
      headers: { cookie },
    });
    expect(crossSite).toMatchObject(UNAUTHORIZED);

    const response = await server.stranger.send(sessionsApi.refresh, {
      body: {},
      headers: { cookie, [TOKEN_STORE_HEADER]: 'cookie' },
    });
    expect(Object.keys(response.json())).toEqual(['userId', 'accessToken']);
    expect(response.cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  });
});
