import { flirtsApi } from '@td/core/api/flirts';
import { moderationApi } from '@td/core/api/moderation';
import { privacyApi } from '@td/core/api/privacy';
import { safetyApi } from '@td/core/api/safety';
import sharp from 'sharp';
import { addMessages } from '../chat';
import { like } from '../likes';
import type { MemberTraits } from '../members';
import { queueReport, suspend } from '../safety';
import type { TestServer } from '../server';

export const CALLERS = [
  'stranger',
  'blocked',
  'suspended',
  'deleted',
  'newcomer',
  'member',
  'moderator',
] as const;
export type CallerKind = (typeof CALLERS)[number];

/**
 * One caller of each kind, and the host at whom they aim their requests. Those with a profile are
 * VIPs who have matched and chatted with the host, so that only their standing can stop them.
 */
export async function setScene(server: TestServer) {
  const host = await server.addMember({
    displayName: 'Hostess Quill',
    plan: 'month',
    online: true,
  });

  async function addMatch(traits?: MemberTraits) {
    const member = await server.addMember({ plan: 'month', photos: 2, ...traits });
    await like(host, member);
    await like(member, host);
    await host.call(flirtsApi.send, { body: { toUser: member.id } });
    return { ...member, conversationId: await addMessages(server, host, member, 'Hello') };
  }

  const member = await addMatch();
  const { conversationId } = member;
  const newcomer = { ...(await server.addMember({ onboarded: false })), conversationId };
  const callers = {
    stranger: {
      ...newcomer,
      email: 'stranger@example.org',
      refreshToken: 'none',
      accessToken: () => undefined,
    },
    blocked: await addMatch(),
    suspended: await addMatch(),
    deleted: await addMatch(),
    newcomer,
    member,
    moderator: await addMatch({ role: 'moderator' }),
  };
  const { moderator } = callers;
  await host.call(safetyApi.block, { body: { userId: callers.blocked.id } });
  await suspend(moderator, callers.suspended);
  await callers.deleted.call(privacyApi.deleteAccount);
  await host.call(safetyApi.sendFeedback, { body: { topic: 'help', body: 'A question for you' } });

  const create = { width: 400, height: 400, channels: 3, background: 'teal' } as const;
  return {
    host,
    callers,
    reportId: await queueReport(moderator, member, host),
    ticketId: (await moderator.call(moderationApi.messages)).items[0]?.id,
    jpeg: await sharp({ create }).jpeg().toBuffer(),
    now: server.clock.now().toISOString(),
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
