import { accountsApi } from '@td/core/api/accounts';
import { profilesApi } from '@td/core/api/profiles';
import { PASSWORD } from './members';
import type { TestServer } from './server';

export const SAM = 'sam@example.com';

export const credentials = (email = SAM, password = PASSWORD) => ({ body: { email, password } });

/** On a server without mail, where sign-up is immediate. */
export async function signUp(server: TestServer, email = SAM, password = PASSWORD) {
  const session = await server.stranger.call(accountsApi.signUp, credentials(email, password));
  if (!session) throw new Error('Sign-up gave no session.');
  return { ...session, ...server.withToken(session.accessToken) };
}

export const logIn = (server: TestServer, email = SAM, password = PASSWORD) =>
  server.stranger.call(accountsApi.login, credentials(email, password));

export const whoIs = (server: TestServer, { accessToken }: { accessToken: string }) =>
  server.withToken(accessToken).call(profilesApi.me);

export const accountCount = async ({ db }: TestServer) =>
  (await db.selectFrom('users').select('id').execute()).length;

/** Makes `count` requests at once, and says how many got each status. */
export async function statusesOf(
  count: number,
  send: (index: number) => Promise<{ statusCode: number }>,
) {
  const tally: Record<number, number> = {};
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  for (const { statusCode } of responses) tally[statusCode] = (tally[statusCode] ?? 0) + 1;
  return tally;
}

/** All that a client can tell from a response. */
export function answerIn(response: { statusCode: number; headers: object; body: string }) {
  const { statusCode, headers, body } = response;
  return { statusCode, headers: { ...headers, date: undefined }, body };
}
