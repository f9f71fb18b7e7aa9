import { chatApi } from '@td/core/api/chat';
import { discoveryApi } from '@td/core/api/discovery';
import { flirtsApi } from '@td/core/api/flirts';
import { likesApi } from '@td/core/api/likes';
import { profilesApi } from '@td/core/api/profiles';
import { REPORT_REASONS, safetyApi } from '@td/core/api/safety';
import { expect, it } from 'vitest';
import { addMessages } from '../test/chat';
import { like } from '../test/likes';
import { report } from '../test/safety';
import { setUpServer } from '../test/setup';

const server = setUpServer();
const SYDNEY = { lat: -33.87, lng: 151.21 };

it('changes nothing for a member, or in how others see them, after 50 reports and 50 blocks', async () => {
  const target = await server.addMember({ online: true });
  const viewer = await server.addMember({ plan: 'week' });
  // Equals of the target, so that any drop in rank would show.
  for (let count = 0; count < 3; count++) await server.addMember({ online: true });
  await like(target, viewer);
  await target.call(flirtsApi.send, { body: { toUser: viewer.id } });
  await addMessages(server, target, viewer, 'Hello');

  const observe = async () => ({
    matches: await viewer.call(discoveryApi.members),
    online: await viewer.call(discoveryApi.online),
    profile: await viewer.call(discoveryApi.member, { params: { id: target.id } }),
    likes: await viewer.call(likesApi.list, { query: { segment: 'liked_me' } }),
    flirts: await viewer.call(flirtsApi.list),
    chats: await viewer.call(chatApi.list),
    ownAccount: await target.call(profilesApi.me),
    ownQuota: await target.call(flirtsApi.quota),
    ownMatches: await target.call(discoveryApi.members),
  });
  const before = await observe();
  for (const list of Object.values(before).slice(0, 6))
    expect(JSON.stringify(list)).toContain(target.id);

  for (let count = 0; count < 50; count++) {
    const member = await server.addMember({ at: SYDNEY });
    await report(member, target, { reason: REPORT_REASONS[count % REPORT_REASONS.length] });
    await member.call(safetyApi.block, { body: { userId: target.id } });
  }
  await server.jobs.runDue();

  expect(await observe()).toEqual(before);
  expect(await like(viewer, target)).toMatchObject({ matched: true });
});
