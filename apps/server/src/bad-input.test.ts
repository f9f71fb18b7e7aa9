import { ERROR_STATUS, errorBody } from '@td/core/api/errors';
import { millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { brokenBodies, fitting, oddValues } from '../test/every-route/generate';
import { readOperations, send, type Request } from '../test/every-route/operations';
import { setScene, type Scene } from '../test/every-route/scene';
import { saveState } from '../test/every-route/state';
import { requestFor } from '../test/every-route/table';
import { setUpServer } from '../test/setup';

const SAMPLES_PER_ROUTE = 10;
const PARTS = ['params', 'query', 'body'] as const;

const server = setUpServer();
let scene: Scene;
let restore: () => Promise<string[]>;

beforeEach(async () => {
  scene = await setScene(server);
  restore = await saveState(server);
});

/** The moderator is let into every route, but only a newcomer can give a birthdate. */
const callerFor = (name: string) => (name === 'PUT /me/birthdate' ? 'newcomer' : 'moderator');

/** Either succeeds, or is refused with a 4xx in the error shape and changes nothing. */
async function attempt(name: string, request: Request, label = JSON.stringify(request)) {
  const response = await send(server, name, request, scene.callers[callerFor(name)].accessToken());
  const changed = await restore();
  if (response.statusCode < 300) return response;

  const context = `${name} with ${label.slice(0, 300)} gave ${response.body.slice(0, 200)}`;
  const code = errorBody.safeParse(response.json()).data?.error.code;
  expect.soft(response.statusCode, context).toBeLessThan(500);
  expect.soft(code && ERROR_STATUS[code], context).toBe(response.statusCode);
  // A limit would hide what the route does with its input.
  expect.soft(code, context).not.toBe('rate_limited');
  // That refusal erases the account, as it must.
  if (code !== 'under_age') expect.soft(changed, context).toEqual([]);
  return response;
}

async function* eachOperation() {
  for (const entry of await readOperations(server)) {
    server.clock.advance(millisecondsInMinute);
    yield entry;
  }
}

it("copes with generated requests that fit each route's schema", async () => {
  const { host, callers, reportId, ticketId = '' } = scene;
  const ids = [reportId, ticketId, host.id, ...host.photoKeys, ...callers.moderator.photoKeys];
  for (const caller of Object.values(callers)) ids.push(caller.id, caller.conversationId);

  for await (const [name, operation] of eachOperation()) {
    const parts = PARTS.flatMap((part) => {
      const schema = operation[part];
      const isEmpty = !schema || (schema.properties && Object.keys(schema.properties).length === 0);
      return isEmpty ? [] : [[part, fitting(schema, ids)]];
    });
    if (parts.length === 0) continue;
    for (const request of fc.sample(fc.record(Object.fromEntries(parts)), SAMPLES_PER_ROUTE)) {
      await attempt(name, request);
    }
  }
});

it('copes with odd text, huge numbers and wrong types in each field of each route', async () => {
  for await (const [name, operation] of eachOperation()) {
    const request = requestFor(name, scene, callerFor(name));
    for (const part of PARTS) {
      const shapes = operation[part]?.anyOf ?? [operation[part]];
      for (const [field, schema] of shapes.flatMap((shape) =>
        Object.entries(shape?.properties ?? {}),
      )) {
        for (const value of oddValues(schema)) {
          await attempt(name, {
            ...request,
            [part]: { ...(request[part] as object), [field]: value },
          });
        }
      }
    }
  }
});

it('refuses malformed, oversized and mislabelled bodies wherever a body is read', async () => {
  for await (const [name, operation] of eachOperation()) {
    const request = requestFor(name, scene, callerFor(name));
    if (name.startsWith('GET')) continue;
    for (const [fault, raw] of Object.entries(brokenBodies(scene.jpeg))) {
      const { statusCode } = await attempt(name, { ...request, raw }, fault);
      const readsBody = operation.body !== undefined || request.raw !== undefined;
      if (readsBody) expect.soft([400, 413, 415], `${name} with ${fault}`).toContain(statusCode);
    }
  }
});

it('refuses bad addresses in the error shape', async () => {
  const headers = { authorization: `Bearer ${scene.callers.member.accessToken()}` };
  const paths = ['%', '%ED%A0%80', 'a'.repeat(5000), '/'].map((id) => `/members/${id}`);
  for (const url of [
    ...paths,
    '/members?km=5&km=6',
    '/members?cursor=%00%ff',
    '/cities?q=a&q=b',
    '/nowhere',
  ]) {
    const response = await server.app.inject({ url, headers });
    expect(['invalid', 'unavailable'], url).toContain(errorBody.parse(response.json()).error.code);
  }
});
