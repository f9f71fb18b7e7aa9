/** Members as a server in another process meets them: over HTTP alone. */
import { accountsApi } from '@td/core/api/accounts';
import { billingApi } from '@td/core/api/billing';
import { chatApi } from '@td/core/api/chat';
import { likesApi } from '@td/core/api/likes';
import { profilesApi, type OwnPhoto } from '@td/core/api/profiles';
import type { Route, RouteRequest } from '@td/core/api/route';
import { callOverHttp, succeed, uploadRequest } from './http';
import { drawPortrait } from '../src/demo/portraits';
import { BERLIN, PASSWORD } from './members';

interface Server {
  url: string;
}

export async function addPortrait(server: Server, accessToken: string) {
  const request = uploadRequest(accessToken, (await drawPortrait(1)).full);
  return JSON.parse((await succeed(server.url, request)).toString()) as OwnPhoto;
}

export function remoteMember(id: string, token: string) {
  return {
    id,
    accessToken: () => token,
    call: <R extends Route>(server: Server, route: R, request?: Partial<RouteRequest<R>>) =>
      callOverHttp(server.url, token, route, request),
    fetch: (server: Server, path: string, method = 'GET') =>
      fetch(server.url + path, { method, headers: { authorization: `Bearer ${token}` } }),
  };
}

/** Signs up and onboards. */
export async function joinAs(server: Server, displayName: string) {
  const email = `${displayName.toLowerCase()}@example.org`;
  const session = await callOverHttp(server.url, '', accountsApi.signUp, {
    body: { email, password: PASSWORD },
  });
  if (!session) throw new Error('This server confirms sign-ups by mail.');
  const member = remoteMember(session.userId, session.accessToken);
  await member.call(server, accountsApi.setBirthdate, { body: { birthdate: '1995-03-15' } });
  await member.call(server, profilesApi.update, {
    body: { displayName, genderIdentity: 'nonbinary', interestedIn: ['nonbinary'] },
  });
  await member.call(server, profilesApi.setLocation, { body: BERLIN });
  const photo = await addPortrait(server, session.accessToken);
  return { ...member, email, photo };
}

/** Two matched members with a conversation, of whom the first is VIP. */
export async function joinAsCouple(server: Server) {
  const [ada, kit] = [await joinAs(server, 'Ada'), await joinAs(server, 'Kit')];
  await ada.call(server, likesApi.swipe, { body: { toUser: kit.id, decision: 'like' } });
  await kit.call(server, likesApi.swipe, { body: { toUser: ada.id, decision: 'like' } });
  await ada.call(server, billingApi.purchase, { body: { plan: 'month' } });
  const conversation = await ada.call(server, chatApi.open, { body: { memberId: kit.id } });
  return { ada, kit, conversationId: conversation.id };
}
