import { millisecondsInMinute } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { readOperations, send } from '../test/every-route/operations';
import { CALLERS, setScene } from '../test/every-route/scene';
import { saveState } from '../test/every-route/state';
import { requestFor, ROUTES } from '../test/every-route/table';
import { setUpServer } from '../test/setup';

const server = setUpServer();

it('has a row in the table for each route in the OpenAPI document', async () => {
  expect(Object.keys(ROUTES).sort()).toEqual([...(await readOperations(server)).keys()].sort());
});

it('answers every kind of caller on every route as the table says', async () => {
  const scene = await setScene(server);
  const restore = await saveState(server);

  for (const [name, row] of Object.entries(ROUTES)) {
    for (const [column, kind] of CALLERS.entries()) {
      const label = `${name} as ${kind}`;
      const response = await send(
        server,
        name,
        requestFor(name, scene, kind),
        scene.callers[kind].accessToken(),
      );
      const outcome = response.statusCode < 300 ? 'ok' : response.json().error.code;
      const changed = await restore();

      expect.soft(outcome, label).toBe(row[column]);
      // Shows that the comparison below can see a change.
      if (name === 'DELETE /me' && outcome === 'ok') expect.soft(changed, label).toContain('users');
      if (outcome !== 'ok') expect.soft(changed, label).toEqual([]);
      if (kind !== 'member' && kind !== 'moderator') {
        expect.soft(response.body, label).not.toContain(scene.host.displayName);
      }
    }
  }
});

it('refuses a missing, expired or altered token on every route that takes one', async () => {
  const scene = await setScene(server);
  const { moderator } = scene.callers;
  const expired = moderator.accessToken();
  server.clock.advance(15 * millisecondsInMinute);
  const good = moderator.accessToken();
  const badTokens = {
    missing: undefined,
    expired,
    altered: `${good.slice(0, 40)}${good[40] === 'A' ? 'B' : 'A'}${good.slice(41)}`,
    'cut short': good.slice(0, -4),
    'refresh token': moderator.refreshToken,
  };
  const restore = await saveState(server);

  for (const [name, { needsToken }] of await readOperations(server)) {
    // So that a route cannot escape this test by calling itself public.
    expect.soft(needsToken, name).toBe(!/ \/(health|pages\/|auth\/)/.test(name));
    if (!needsToken) continue;
    for (const [fault, token] of Object.entries(badTokens)) {
      const response = await send(server, name, requestFor(name, scene, 'moderator'), token);
      expect
        .soft([response.statusCode, response.json().error?.code], `${name}: ${fault}`)
        .toEqual([401, 'unauthorized']);
    }
  }
  expect(await restore()).toEqual([]);
  expect((await send(server, 'GET /me', {}, good)).statusCode).toBe(200);
});
